import { startTransition, useEffect, useState } from 'react';

/**
 * False until the component has been painted once, so that work which can wait stays out of that frame.
 * Urgent work comes in the next frame, ahead of all the rest.
 */
export function useAfterFirstFrame({ isUrgent = false } = {}): boolean {
  const [isAfter, setAfter] = useState(false);
  useEffect(() => {
    const goOn = (): void => setAfter(true);
    const frame = requestAnimationFrame(() =>
      isUrgent ? goOn() : startTransition(goOn),
    );
    return () => cancelAnimationFrame(frame);
  }, [isUrgent]);
  return isAfter;
}
