import { startTransition, useEffect, useState } from 'react';

/** False until the component has been painted once, so that work which can wait stays out of that frame. */
export function useAfterFirstFrame(): boolean {
  const [isAfter, setAfter] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setAfter(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isAfter;
}
