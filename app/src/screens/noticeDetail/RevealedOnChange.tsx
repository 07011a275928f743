import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReveal } from '../../components/shared/ScrollPage';

/** Scrolls to its child when `of` changes, so that a parent halfway down does not miss it. */
export function RevealedOnChange({
  of,
  children,
}: {
  of: string;
  children: ReactElement | false;
}): ReactElement | false {
  const reveal = useReveal();
  const view = useRef<View>(null);
  const seen = useRef(of);
  useEffect(() => {
    if (seen.current !== of) {
      seen.current = of;
      reveal?.(view.current);
    }
  }, [of, reveal]);
  return children && <View ref={view}>{children}</View>;
}
