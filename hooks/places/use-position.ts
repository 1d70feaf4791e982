import { useEffect, useState } from 'react';

import type { Coordinates } from '@/core/places/place';
import { askForPosition, readPosition, type LocationProblem } from '@/lib/places/location';

export type Position = {
  position: Coordinates | null;
  problem: LocationProblem | null;
  isLocating: boolean;
  /** Asks for permission if need be, so it belongs on a button. */
  locate: () => Promise<Coordinates | null>;
};

/** Where the phone is, if the user has allowed that. */
export function usePosition(): Position {
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const [isLocating, setLocating] = useState(false);

  useEffect(() => {
    void readPosition().then((found) => found && setPosition(found));
  }, []);

  async function locate(): Promise<Coordinates | null> {
    setLocating(true);
    const answer = await askForPosition();
    const found = typeof answer === 'string' ? null : answer;
    setProblem(typeof answer === 'string' ? answer : null);
    setPosition(found);
    setLocating(false);
    return found;
  }

  return { position, problem, isLocating, locate };
}
