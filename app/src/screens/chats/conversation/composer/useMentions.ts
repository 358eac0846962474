import {type User, matchesSearch} from '@staffroom/protocol';
import {useState} from 'react';

import {completeMention, mentionQuery} from '../mentions';

const MOST_SUGGESTED = 20;

/** Suggests colleagues for the `@` before the caret. */
export function useMentions(
  text: string,
  setText: (text: string) => void,
  colleagues: User[],
) {
  // Counted from the end, which typing does not move, so it is right before the input reports it.
  const [afterCaret, setAfterCaret] = useState(0);
  const [steps, setSteps] = useState(0);
  const [dismissedText, setDismissedText] = useState<string>();
  const caret = Math.max(0, text.length - afterCaret);
  const query = text === dismissedText ? undefined : mentionQuery(text, caret);

  const isComplete = colleagues.some(one =>
    query?.startsWith(`${one.displayName} `),
  );
  const suggested =
    query === undefined || isComplete
      ? []
      : colleagues
          .filter(one => one.active && matchesSearch(one.displayName, query))
          .sort((a, b) => a.displayName.localeCompare(b.displayName))
          .slice(0, MOST_SUGGESTED);

  return {
    suggested,
    active: suggested.at(steps % suggested.length),
    step: (by: number) => setSteps(steps + by),
    dismiss: () => setDismissedText(text),
    setAfterCaret,
    pick: (person: User) => {
      setSteps(0);
      setText(completeMention(text, caret, person.displayName));
    },
  };
}
