import type { Student } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { useTranslation } from '../../i18n';

interface BoardsOfferProps {
  students: Student[];
  onDismiss: () => void;
}

/** One offer for all the children who follow only their class. */
export function BoardsOffer({
  students,
  onDismiss,
}: BoardsOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (students.length === 0) {
    return null;
  }
  return (
    <Callout
      tone="accent"
      icon="mail-open-outline"
      title={t('home.offerTitle')}
      message={t('home.offerMessage')}
      action={students.map(({ id: studentId, label }) => ({
        label: t('home.offerFor', { name: label }),
        onPress: () =>
          navigation.navigate('StudentForm', { studentId, start: 'boards' }),
      }))}
      onDismiss={onDismiss}
    />
  );
}
