import type { Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Labelled } from '../../components/common/Labelled';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TitledCard } from '../../components/common/TitledCard';
import { postToast } from '../../services/toasts';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { backend } from '../../sync/backend';
import { selectIsOffline, selectStudents } from '../../store/selectors';
import { explain, placeOf } from '../../utils/describe';

function BoardSwitch({
  name,
  board: { id, kind, pushEnabled },
}: {
  name: string;
  board: Subscription;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [switchPush, { isLoading, originalArgs }] =
    backend.useSwitchPushMutation();
  const board = t(`common.boardKind.${kind}`);

  async function save(value: boolean): Promise<void> {
    const { error } = await switchPush({ id, pushEnabled: value });
    if (error) {
      postToast({
        tone: 'danger',
        title: t('settings.pushFailed'),
        message: explain(error),
      });
    }
  }
  return (
    <SwitchRow
      label={board}
      spokenLabel={t('settings.boardPush', { name, board })}
      value={isLoading && originalArgs ? originalArgs.pushEnabled : pushEnabled}
      disabled={isOffline}
      onValueChange={value => !isLoading && save(value)}
    />
  );
}

export function PushSwitches(): ReactElement {
  const { t } = useTranslation();
  const students = useAppSelector(selectStudents);
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <TitledCard icon="notifications-outline" title={t('settings.students')}>
      {students.map(student => (
        <Labelled
          key={student.id}
          label={`${student.label} · ${placeOf(student)}`}
        >
          {student.subscriptions.map(board => (
            <BoardSwitch key={board.id} name={student.label} board={board} />
          ))}
        </Labelled>
      ))}
      {(students.length === 0 || isOffline) && (
        <AppText color="secondary">
          {t(
            students.length === 0
              ? 'settings.noStudents'
              : 'settings.pushNeedsConnection',
          )}
        </AppText>
      )}
    </TitledCard>
  );
}
