// A letter keeps its marks, so that a decomposed É or a Devanagari syllable stays whole.
const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;
// Side by side, two Arabic initials would join into a word.
const JOINING_SCRIPT = /[\u0600-\u06ff]/;

export function initialsOf(name: string) {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap(word => FIRST_LETTER.exec(word) ?? []);
  const last = JOINING_SCRIPT.test(first) ? '' : (others.at(-1) ?? '');
  return (first + last).toUpperCase();
}
