import {createContext, use, useEffect, useRef, useState} from 'react';
import type {ScrollView, View} from 'react-native';
import {spacing} from 'src/theme';

export const InvalidFields = createContext<Set<View> | null>(null);

/** The ref of a field's frame, by which the form around it finds it while it has an error. */
export function useErrorSpot(hasError: boolean) {
  const invalid = use(InvalidFields);
  const spot = useRef<View>(null);
  useEffect(() => {
    const view = spot.current;
    if (!hasError || !view) return;
    invalid?.add(view);
    return () => void invalid?.delete(view);
  }, [hasError, invalid]);
  return spot;
}

/** After each attempt to save, brings the topmost field with an error into view. */
export function useScrollToError<Scroller extends Pick<ScrollView, 'scrollTo'>>(
  attempts: number,
) {
  const [invalid] = useState(() => new Set<View>());
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const frame = content.current;
    if (!frame || invalid.size === 0) return;
    const topOf = (view: View) =>
      new Promise<number>(resolve =>
        view.measureLayout(frame, (_, top) => resolve(top)),
      );
    void Promise.all([...invalid].map(topOf)).then(tops =>
      scroller.current?.scrollTo({y: Math.min(...tops) - spacing.sm}),
    );
  }, [attempts, invalid]);

  return {invalid, scroller, content};
}
