import { SECOND } from '@notice-board/contract';
import { useEffect, useState } from 'react';

/** True once the condition has held for a second, so that what passes quickly is never announced. */
export function useLasting(condition: boolean): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(
      () => setLasted(condition),
      condition ? SECOND : 0,
    );
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && hasLasted;
}
