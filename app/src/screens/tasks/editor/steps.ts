/** A row of the checklist. Its id keeps the focus in place while rows come and go. */
export type Step = {id: number; text: string};

const BETWEEN_STEPS = /[\r\n\u2028\u2029•◦▪‣●]/;
const LIST_MARK =
  /^\s*(?:[-*+–—·]\s+|\p{Nd}{1,2}[.)]\s+)?(?:\[[ x]?\]|[☐☑✓✔])?/iu;

export const toSteps = (texts: string[], firstId = 0): Step[] =>
  texts.map((text, index) => ({id: firstId + index, text}));

export const nextStepId = (steps: Step[]) =>
  Math.max(-1, ...steps.map(step => step.id)) + 1;

/** The steps in a pasted list, without its bullets and numbers. Undefined for a plain line. */
export function splitSteps(text: string) {
  if (!BETWEEN_STEPS.test(text)) return undefined;
  return text
    .split(BETWEEN_STEPS)
    .map(line => line.replace(LIST_MARK, '').trim())
    .filter(Boolean);
}
