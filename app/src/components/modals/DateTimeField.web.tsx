import type { ReactElement } from 'react';
import { FieldWell } from '../common/FieldWell';
import { Labelled } from '../common/Labelled';
import { SPACE, TYPE } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import type { DateTimeFieldProps } from './DateTimeField';

const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: SPACE.target,
  border: 0,
  background: 'none',
  fontFamily: 'system-ui',
  fontSize: TYPE.reading.fontSize,
};

export function DateTimeField({
  mode,
  label,
  error,
  value,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const style = { ...INPUT, color: usePalette().text };
  return (
    <Labelled label={label} error={error}>
      <FieldWell invalid={Boolean(error)}>
        <input
          type={mode}
          aria-label={label}
          value={value}
          onChange={({ target }) => target.value && onChange(target.value)}
          style={style}
        />
      </FieldWell>
    </Labelled>
  );
}
