import type { SchoolClass } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Chips } from '../../components/common/Chips';
import { Labelled } from '../../components/common/Labelled';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { SPACE } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { standingFailureOf } from '../../services/http';
import { backend } from '../../sync/backend';
import { yearsBehind } from '../../utils/schoolYear';

interface ClassChoiceProps {
  selectedId: string | undefined;
  suggestedGrade: number | null;
  onPick: (schoolClass: SchoolClass) => void;
}

/** `3학년`, or `중학교 1학년` where a special school's grades repeat. Empty for a class with no one grade. */
function gradeNameOf({ name, grade }: SchoolClass): string {
  return grade === null ? '' : `${/^\D*/.exec(name)?.[0]}${grade}학년`;
}

function GradeThenClass({
  classes,
  selectedId,
  suggestedGrade,
  onPick,
}: ClassChoiceProps & { classes: SchoolClass[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const grades = uniq(classes.map(gradeNameOf));
  const opening =
    grades.length === 1
      ? classes[0]
      : (classes.find(({ id }) => id === selectedId) ??
        classes.find(
          ({ grade }) => grade !== null && grade === suggestedGrade,
        ));
  const [chosenGrade, setChosenGrade] = useState(
    opening && gradeNameOf(opening),
  );
  const hasTwoYears =
    uniq(classes.map(({ schoolYear }) => schoolYear)).length > 1;
  const offered = classes.filter(found => gradeNameOf(found) === chosenGrade);

  return (
    <>
      {classes.every(found => yearsBehind(found, today) > 0) && (
        <Callout
          tone="warning"
          title={t('student.lastYearsClasses')}
          message={t('student.lastYearsClassesTip')}
        />
      )}
      {grades.length > 1 && (
        <Labelled label={t('student.grade')}>
          <Chips
            label={t('student.grade')}
            options={grades.map(value => ({
              value,
              label: value || t('student.otherClasses'),
            }))}
            selected={chosenGrade}
            onSelect={setChosenGrade}
          />
        </Labelled>
      )}
      <Labelled
        label={t('student.class')}
        hint={offered.length === 0 ? t('student.pickGradeFirst') : undefined}
      >
        <Chips
          label={t('student.class')}
          options={offered.map(({ id, name, schoolYear }) => ({
            value: id,
            label: hasTwoYears ? `${name} (${schoolYear})` : name,
          }))}
          selected={selectedId}
          onSelect={pickedId =>
            offered.filter(({ id }) => id === pickedId).forEach(onPick)
          }
        />
      </Labelled>
    </>
  );
}

export function ClassChoice({
  schoolId,
  ...choice
}: ClassChoiceProps & { schoolId: string }): ReactElement {
  const { t } = useTranslation();
  const query = backend.useClassesQuery(schoolId);
  const { currentData, refetch } = query;
  const failure = standingFailureOf(query);
  const waiting = failure ? (
    <LoadFailure
      {...failure}
      title={t('student.classesFailed')}
      onRetry={refetch}
    />
  ) : (
    <LoadingRows height={SPACE.target} />
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {currentData ? (
        <GradeThenClass classes={currentData.items} {...choice} />
      ) : (
        waiting
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter, paddingTop: 4, gap: SPACE.gutter },
});
