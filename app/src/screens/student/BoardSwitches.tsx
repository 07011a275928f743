import type { SchoolBoard } from '@notice-board/contract';
import { range, xor } from 'es-toolkit';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Chips } from '../../components/common/Chips';
import { Labelled } from '../../components/common/Labelled';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TitledCard } from '../../components/common/TitledCard';
import { useReveal } from '../../components/shared/ScrollPage';
import { useTranslation } from '../../i18n';
import { explain } from '../../services/explain';
import { boardName } from '../../utils/describe';
import { ELEMENTARY_GRADES, gradeName } from '../../utils/schoolYear';
import { CheckedField } from './CheckedField';
import { ListingWait } from './ListingWait';
import type { DraftFields } from './useDraftFields';

interface BoardSwitchesProps {
  fields: DraftFields;
  /** The card lies below the fold, and a parent who saves unseeing would not know what they follow. */
  comesIntoView: boolean;
  disabled: boolean;
}

const GRADES = range(1, ELEMENTARY_GRADES + 1).map(number => ({
  value: number,
  label: gradeName({ course: '', number }),
}));

/** The school-wide boards that a child can follow beside the class, or in its place. */
export function BoardSwitches({
  fields: { type, isClassless, grade, extraKinds, offer, boards },
  comesIntoView,
  disabled,
}: BoardSwitchesProps): ReactElement {
  const { t } = useTranslation();
  const card = useRef<View>(null);
  const reveal = useReveal();
  const isOwedView = useRef(comesIntoView);
  const { items, isLoading, isInLine, failure, retry } = offer.boards;
  const kinds = extraKinds.field.value;
  const hints: Record<string, string> = t('student.boardHint', {
    returnObjects: true,
  });
  const hasPlans = (some: SchoolBoard[] = []): boolean =>
    some.some(({ kind }) => kind === 'weeklyPlan');
  // Where each grade has its own board, the switch appears only once the grade is known.
  const asksGrade =
    isClassless &&
    type.field.value !== 'kindergarten' &&
    hasPlans(items) &&
    (kinds.includes('weeklyPlan') ||
      grade.field.value !== null ||
      !hasPlans(boards));

  function onLayout(): void {
    if (isOwedView.current) {
      reveal?.(card.current);
      isOwedView.current = isLoading || offer.classes.isLoading;
    }
  }

  return (
    <View ref={card} onLayout={onLayout}>
      <TitledCard icon="mail-open-outline" title={t('student.boardsSection')}>
        <CheckedField
          of={extraKinds}
          label={t('student.boards')}
          hint={boards?.length === 0 ? t('student.noBoards') : undefined}
          error={t(
            boards?.length ? 'student.boardsError' : 'student.nothingToFollow',
          )}
        >
          {isLoading && <ListingWait isInLine={isInLine && !disabled} />}
          {failure && (
            <Callout
              tone="warning"
              icon="alert-circle"
              title={t('student.boardsFailed')}
              message={explain(failure)}
              action={{
                icon: 'refresh',
                label: t('common.retry'),
                onPress: retry,
              }}
            />
          )}
          {boards?.map(({ kind }) => (
            <SwitchRow
              key={kind}
              label={boardName(kind)}
              hint={hints[kind]}
              value={kinds.includes(kind)}
              disabled={disabled}
              onValueChange={() =>
                extraKinds.field.onChange(xor(kinds, [kind]))
              }
            />
          ))}
        </CheckedField>
        {asksGrade && (
          <Labelled label={t('student.grade')} hint={t('student.gradeHint')}>
            <Chips
              label={t('student.grade')}
              options={GRADES}
              selected={grade.field.value}
              disabled={disabled}
              onSelect={grade.field.onChange}
            />
          </Labelled>
        )}
      </TitledCard>
    </View>
  );
}
