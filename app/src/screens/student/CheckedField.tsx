import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ControllerFieldState, RefCallBack } from 'react-hook-form';
import type { View } from 'react-native';
import { Labelled, type LabelledProps } from '../../components/common/Labelled';
import { useReveal } from '../../components/shared/ScrollPage';

interface CheckedFieldProps extends Omit<LabelledProps, 'ref'> {
  of: { field: { ref: RefCallBack }; fieldState: ControllerFieldState };
  error: string;
}

/** The form focuses its first invalid field, which brings this one into view. */
export function CheckedField({
  of: { field, fieldState },
  error,
  ...rest
}: CheckedFieldProps): ReactElement {
  const view = useRef<View>(null);
  const reveal = useReveal();
  useImperativeHandle(field.ref, () => ({
    focus: () => reveal?.(view.current),
  }));
  return (
    <Labelled
      ref={view}
      error={fieldState.invalid ? error : undefined}
      {...rest}
    />
  );
}
