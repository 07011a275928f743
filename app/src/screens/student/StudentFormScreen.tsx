import { LIMITS } from '@notice-board/contract';
import { useState, type ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { Labelled } from '../../components/common/Labelled';
import { TextBox } from '../../components/common/TextBox';
import { TitledCard } from '../../components/common/TitledCard';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectIsOffline, selectStudent } from '../../store/selectors';
import type { ScreenProps } from '../../types/navigation';
import { explain } from '../../utils/describe';
import { expectedGrade } from '../../utils/schoolYear';
import { SaveBar } from './SaveBar';
import { SchoolFields } from './SchoolFields';
import { useStudentForm } from './useStudentForm';

export function StudentFormScreen({
  route: { params },
}: ScreenProps<'StudentForm'>): ReactElement {
  const { t } = useTranslation();
  // As it was on entering, so that the screen does not change under a deletion.
  const [student] = useState(
    useAppSelector(state => selectStudent(state, params?.studentId)),
  );
  const isOffline = useAppSelector(selectIsOffline);
  const today = useToday();
  const form = useStudentForm(student);
  const { draft, errors, saving, deleting, leaving } = form;
  const [isConfirmingDelete, setConfirmingDelete] = useState(false);

  return (
    <ScreenFrame
      title={t(student ? 'student.editTitle' : 'student.addTitle')}
      footer={<SaveBar {...saving} />}
    >
      <ScrollPage>
        {isOffline && !saving.error && <OfflineBanner />}
        <TitledCard icon="person-outline" title={t('student.whoSection')}>
          <Labelled
            label={t('student.label')}
            hint={t('student.labelHint')}
            error={
              errors.label &&
              t('student.labelError', { most: LIMITS.labelLength })
            }
          >
            <TextBox
              label={t('student.label')}
              placeholder={t('student.labelPlaceholder')}
              enterKeyHint="done"
              value={draft.label}
              invalid={Boolean(errors.label)}
              onChangeText={label => form.change({ label })}
            />
          </Labelled>
        </TitledCard>
        <SchoolFields
          form={form}
          suggestedGrade={student ? expectedGrade(student, today) : null}
          startsOnClass={Boolean(params?.newSchoolYear)}
        />
        {student && (
          <AppButton
            variant="danger"
            icon="trash-outline"
            label={t('student.delete')}
            onPress={() => setConfirmingDelete(true)}
          />
        )}
      </ScrollPage>
      <ConfirmDialog
        destructive
        visible={isConfirmingDelete}
        title={t('student.deleteTitle', { name: student?.label })}
        message={t('student.deleteMessage')}
        confirmLabel={t('common.delete')}
        busy={deleting.busy}
        error={explain(deleting.error)}
        onConfirm={deleting.run}
        onCancel={() => setConfirmingDelete(false)}
      />
      <ConfirmDialog
        destructive
        visible={leaving.isAsking}
        title={t('student.discardTitle')}
        message={t('student.discardMessage')}
        confirmLabel={t('student.discard')}
        cancelLabel={t('student.keepEditing')}
        onConfirm={leaving.confirm}
        onCancel={leaving.cancel}
      />
    </ScreenFrame>
  );
}
