import {failureOf} from 'src/apis/ApiError';

export const NEEDS_CONNECTION = 'Needs connection';

export function problemLabel(error: unknown) {
  const {code, message} = failureOf(error);
  return code === 'offline'
    ? `${NEEDS_CONNECTION}. Try again when you are back online.`
    : message;
}
