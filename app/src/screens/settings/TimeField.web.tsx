import type { ReactElement } from 'react';
import { FieldWell } from '../../components/common/FieldWell';
import { Labelled } from '../../components/common/Labelled';
import { SPACE, TYPE } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import type { TimeFieldProps } from './TimeField';

const INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: SPACE.target,
  border: 0,
  background: 'none',
  fontFamily: 'system-ui',
  fontSize: TYPE.reading.fontSize,
};

export function TimeField({
  label,
  value,
  onChange,
}: TimeFieldProps): ReactElement {
  const style = { ...INPUT, color: usePalette().text };
  return (
    <Labelled label={label}>
      <FieldWell>
        <input
          type="time"
          aria-label={label}
          value={value}
          onChange={({ target }) => target.value && onChange(target.value)}
          style={style}
        />
      </FieldWell>
    </Labelled>
  );
}
