import {plainDigits} from '@staffroom/protocol';

/** Digits of any script. With a sign or a separator it is NaN, so that "1.5" never gives 15. */
export function parsePoints(typed: string) {
  const written = typed.replace(/^[\s\p{Cf}]+|[\s\p{Cf}]+$/gu, '');
  const digits = plainDigits(written);
  return digits && digits.length === written.length ? Number(digits) : NaN;
}
