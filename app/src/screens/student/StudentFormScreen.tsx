import { followsClass, LIMITS } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { TextBox } from '../../components/common/TextBox';
import { TitledCard } from '../../components/common/TitledCard';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { BoardSwitches } from './BoardSwitches';
import { CheckedField } from './CheckedField';
import { SaveBar } from './SaveBar';
import { SchoolFields } from './SchoolFields';
import { useStudentForm } from './useStudentForm';

export function StudentFormScreen({
  route: { params },
}: ScreenProps<'StudentForm'>): ReactElement {
  const { t } = useTranslation();
  const { student, fields, saving, deleting, leaving } = useStudentForm(params);
  const { label } = fields;
  const school = fields.school.field.value;

  return (
    <ScreenFrame
      title={t(student ? 'student.editTitle' : 'student.addTitle')}
      backDisabled={saving.isSent}
      footer={<SaveBar {...saving} />}
    >
      <ScrollPage>
        {!saving.error && <OfflineBanner />}
        <TitledCard icon="person-outline" title={t('student.whoSection')}>
          <CheckedField
            of={label}
            label={t('student.label')}
            hint={t('student.labelHint')}
            error={t('student.labelError', { most: LIMITS.labelLength })}
          >
            <TextBox
              label={t('student.label')}
              placeholder={t('student.labelPlaceholder')}
              enterKeyHint="done"
              readOnly={saving.busy}
              value={label.field.value}
              invalid={label.fieldState.invalid}
              onChangeText={label.field.onChange}
            />
          </CheckedField>
        </TitledCard>
        <SchoolFields
          fields={fields}
          student={student}
          start={params?.start}
          disabled={saving.busy}
        />
        {school && followsClass(school.type) && (
          <BoardSwitches
            key={school.id}
            fields={fields}
            comesIntoView={
              params?.start === 'boards' || school.id !== student?.schoolId
            }
            disabled={saving.busy}
          />
        )}
        {student && (
          <AppButton
            variant="danger"
            icon="trash-outline"
            label={t('student.delete')}
            disabled={saving.busy}
            onPress={deleting.ask}
          />
        )}
      </ScrollPage>
      <ConfirmDialog
        destructive
        visible={deleting.isAsking}
        title={t('student.deleteTitle', { name: student?.label })}
        message={t('student.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleting.confirm}
        onCancel={deleting.cancel}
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
