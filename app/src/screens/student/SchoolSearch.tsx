import { LIMITS, type School, type SchoolType } from '@notice-board/contract';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import { Inline } from '../../components/common/Inline';
import { Pill } from '../../components/common/Pill';
import { SearchBox } from '../../components/common/SearchBox';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { StateMessage } from '../../components/shared/StateMessage';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { useSchoolSearch } from './useSchoolSearch';

interface SchoolSearchProps {
  type: SchoolType;
  onPick: (school: School) => void;
}

function Results({
  text,
  type,
  onPick,
}: SchoolSearchProps & { text: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTooShort, schools, failure, retry } = useSchoolSearch(text, type);
  if (isTooShort) {
    return (
      <StateMessage
        icon="school-outline"
        title={t('student.searchPrompt', {
          least: LIMITS.schoolQueryMinLength,
        })}
        message={t('student.searchTip')}
      />
    );
  }
  if (failure) {
    return (
      <LoadFailure
        {...failure}
        title={t('student.searchFailed')}
        onRetry={retry}
      />
    );
  }
  if (!schools) {
    return <LoadingRows height={48} />;
  }
  if (schools.length === 0) {
    return (
      <StateMessage
        icon="search"
        tone="neutral"
        title={t('student.noSchool')}
        message={t('student.noSchoolTip')}
      />
    );
  }
  return (
    <>
      {schools[0]?.type !== type && (
        <Callout
          title={t('student.otherTypes', { type: t(`student.type.${type}`) })}
        />
      )}
      {schools.map(school => (
        <Press
          key={school.id}
          onPress={() => onPick(school)}
          style={styles.option}
        >
          <Inline wrap>
            <AppText variant="heading">{school.name}</AppText>
            {school.district !== '' && <Pill label={school.district} />}
          </Inline>
          <AppText variant="meta" color="secondary">
            {school.address}
          </AppText>
        </Press>
      ))}
    </>
  );
}

export function SchoolSearch(props: SchoolSearchProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  return (
    <>
      <View style={styles.gutters}>
        <SearchBox
          autoFocus
          label={t('student.schoolName')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutters}
      >
        <Results text={text} {...props} />
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  gutters: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
  option: {
    paddingVertical: 14,
    gap: 2,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
}));
