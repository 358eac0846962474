import {useEffect, useState} from 'react';

const TYPING_PAUSE_MS = 250;

/** The text as it stood at the last pause in typing. Clearing it counts at once. */
export function useSettled(text: string, atFirst = text) {
  const [settled, setSettled] = useState(atFirst);
  useEffect(() => {
    const timer = setTimeout(
      () => setSettled(text),
      text ? TYPING_PAUSE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}
