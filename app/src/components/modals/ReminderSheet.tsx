import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store';
import { keptNotices, selectKept } from '../../store/keptNotices';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Chips } from '../common/Chips';
import { PermissionBanner } from '../shared/PermissionBanner';
import { DateTimeField } from './DateTimeField';
import { Sheet } from './Sheet';

/** On the phone's own clock. */
const MOMENT = 'YYYY-MM-DD HH:mm';
const USUAL_TIMES = [
  { name: 'tonight', days: 0, time: '20:00' },
  { name: 'tomorrowMorning', days: 1, time: '07:30' },
  { name: 'tomorrowEvening', days: 1, time: '20:00' },
] as const;

const momentOf = ({ days, time }: (typeof USUAL_TIMES)[number]): string =>
  `${dayjs().add(days, 'day').format('YYYY-MM-DD')} ${time}`;

const isAhead = (moment: string | number): boolean => dayjs(moment).isAfter();

interface ReminderFormProps {
  noticeId: string;
  onClose: () => void;
}

function ReminderForm({ noticeId, onClose }: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const setFor =
    useAppSelector(state => selectKept(state, noticeId)?.remindAt) ?? 0;
  const [moment, setMoment] = useState(() =>
    isAhead(setFor) ? dayjs(setFor).format(MOMENT) : momentOf(USUAL_TIMES[1]),
  );
  const [refused, setRefused] = useState<string>();
  const [day = '', time = ''] = moment.split(' ');

  function save(remindAt: number | null): void {
    dispatch(keptNotices.actions.reminderSet({ noticeId, remindAt }));
    onClose();
  }

  return (
    <ScrollView contentContainerStyle={styles.form}>
      <PermissionBanner />
      <Chips
        label={t('detail.reminder.title')}
        options={USUAL_TIMES.map(usual => ({
          value: momentOf(usual),
          label: t(`detail.reminder.${usual.name}`),
        })).filter(({ value }) => isAhead(value))}
        selected={moment}
        onSelect={setMoment}
      />
      <DateTimeField
        mode="date"
        label={t('detail.reminder.day')}
        value={day}
        onChange={picked => setMoment(`${picked} ${time}`)}
      />
      <DateTimeField
        mode="time"
        label={t('detail.reminder.time')}
        value={time}
        error={refused === moment ? t('detail.reminder.past') : undefined}
        onChange={picked => setMoment(`${day} ${picked}`)}
      />
      <AppButton
        label={t('detail.reminder.save')}
        onPress={() =>
          isAhead(moment) ? save(dayjs(moment).valueOf()) : setRefused(moment)
        }
      />
      {isAhead(setFor) && (
        <AppButton
          variant="outline"
          label={t('detail.reminder.remove')}
          onPress={() => save(null)}
        />
      )}
      <AppText variant="meta" color="secondary" centered>
        {t('detail.reminder.mayBeLate')}
      </AppText>
    </ScrollView>
  );
}

/** Picks the day and time at which a kept notice is brought up again. */
export function ReminderSheet({
  visible,
  ...form
}: ReminderFormProps & { visible: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('detail.reminder.title')}
      onClose={form.onClose}
    >
      <ReminderForm {...form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { padding: SPACE.gutter, paddingTop: 4, gap: 16 },
});
