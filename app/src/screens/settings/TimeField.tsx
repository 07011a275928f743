import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Labelled } from '../../components/common/Labelled';
import { PickerBox } from '../../components/common/PickerBox';
import { Sheet } from '../../components/modals/Sheet';

export interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeField({
  label,
  value,
  onChange,
}: TimeFieldProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const picker = {
    mode: 'time',
    value: dayjs(`2001-01-01T${value}`).toDate(),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(dayjs(picked).format('HH:mm')),
  } as const;

  return (
    <Labelled label={label}>
      <PickerBox
        icon="time-outline"
        label={label}
        value={value}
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
