import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Labelled } from '../../components/common/Labelled';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TitledCard } from '../../components/common/TitledCard';
import { RefusalNote } from '../../components/shared/RefusalNote';
import { UnsentNote } from '../../components/shared/UnsentNote';
import { useTranslation } from '../../i18n';
import { boardName, placeOf } from '../../utils/describe';
import type { SettingsState } from './useSettings';

export function PushSwitches({
  students,
  switchPush,
}: SettingsState): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard icon="notifications-outline" title={t('settings.students')}>
      {students.map(student => (
        <Labelled
          key={student.id}
          label={`${student.label} · ${placeOf(student)}`}
        >
          {student.subscriptions.map(
            ({ boardId, kind, pushEnabled, mutedWords }) => (
              <SwitchRow
                key={boardId}
                label={boardName(kind)}
                spokenLabel={t('settings.boardPush', {
                  name: student.label,
                  board: boardName(kind),
                })}
                hint={
                  mutedWords.length > 0
                    ? t('settings.mutedWords', { words: mutedWords.join(', ') })
                    : undefined
                }
                value={pushEnabled}
                onValueChange={value => switchPush(student.id, kind, value)}
              />
            ),
          )}
          <UnsentNote subject={`child/${student.id}`} />
          <RefusalNote subject={`child/${student.id}`} />
        </Labelled>
      ))}
      {students.length === 0 && (
        <AppText color="secondary">{t('settings.noStudents')}</AppText>
      )}
    </TitledCard>
  );
}
