import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The text once typing has paused, so that a search does not ask the server about every letter. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return settled;
}
