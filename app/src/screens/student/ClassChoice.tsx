import type { SchoolClass } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { Chips } from '../../components/common/Chips';
import { Labelled } from '../../components/common/Labelled';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import { gradeName, gradeOf, type Grade } from '../../utils/schoolYear';
import { ClasslessNote } from './ClasslessNote';
import { ListingWait } from './ListingWait';
import type { SchoolOffer } from './useSchoolOffer';

interface ClassChoiceProps {
  selectedId: string | undefined;
  suggestedGrade: Grade | null;
  onPick: (schoolClass: SchoolClass | null) => void;
}

const gradeNameOf = (found: SchoolClass): string => gradeName(gradeOf(found));

function GradeThenClass({
  classes,
  selectedId,
  suggestedGrade,
  onPick,
}: ClassChoiceProps & { classes: SchoolClass[] }): ReactElement {
  const { t } = useTranslation();
  const grades = uniq(classes.map(gradeNameOf));
  const [chosenGrade, setChosenGrade] = useState(
    grades.length === 1
      ? grades[0]
      : suggestedGrade && gradeName(suggestedGrade),
  );
  const selected = classes.find(({ id }) => id === selectedId);
  const grade = chosenGrade ?? (selected && gradeNameOf(selected));
  const hasTwoYears =
    uniq(classes.map(({ schoolYear }) => schoolYear)).length > 1;
  const offered = classes.filter(found => gradeNameOf(found) === grade);

  return (
    <>
      {grades.length > 1 && (
        <Labelled label={t('student.grade')}>
          <Chips
            label={t('student.grade')}
            options={grades.map(value => ({
              value,
              label: value || t('student.otherClasses'),
            }))}
            selected={grade}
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
  offer,
  ...choice
}: ClassChoiceProps & { offer: SchoolOffer }): ReactElement {
  const { t } = useTranslation();
  const { items, isLoading, isInLine, failure, retry } = offer.classes;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {isLoading && <ListingWait isInLine={isInLine} />}
      {failure && !offer.classless && (
        <LoadFailure
          {...failure}
          title={t('student.classesFailed')}
          onRetry={retry}
        />
      )}
      <ClasslessNote offer={offer} />
      {offer.classless && (
        <AppButton
          label={t('student.goOnWithoutClass')}
          onPress={() => choice.onPick(null)}
        />
      )}
      {items && items.length > 0 && (
        <GradeThenClass classes={items} {...choice} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter, paddingTop: 4, gap: SPACE.gutter },
});
