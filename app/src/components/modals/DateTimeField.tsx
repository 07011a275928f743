import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatDay } from '../../utils/formatDate';
import { Labelled } from '../common/Labelled';
import { PickerBox } from '../common/PickerBox';
import { Sheet } from './Sheet';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  label,
  value,
  error,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: dayjs(isDate ? value : `2001-01-01T${value}`).toDate(),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(dayjs(picked).format(isDate ? 'YYYY-MM-DD' : 'HH:mm')),
  };

  return (
    <Labelled label={label} error={error}>
      <PickerBox
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        label={label}
        value={isDate ? formatDay(value, 'long') : value}
        invalid={Boolean(error)}
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open(picker)
            : setOpen(true)
        }
      />
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <DateTimePicker {...picker} display="spinner" style={styles.wheel} />
      </Sheet>
    </Labelled>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
