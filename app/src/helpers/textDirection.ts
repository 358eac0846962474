const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const FROM_THE_RIGHT = {writingDirection: 'rtl', textAlign: 'right'} as const;

/** The first letter decides, as in Unicode's own rule. */
const isRightToLeft = (text: string) =>
  RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? '');

/** A phone would otherwise lay every text out in the direction of the app's language. */
export const directionOf = (text: string) =>
  isRightToLeft(text) ? FROM_THE_RIGHT : undefined;
