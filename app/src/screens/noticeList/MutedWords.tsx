import {
  alertChoiceSchema,
  LIMITS,
  searchForm,
  type Subscription,
} from '@notice-board/contract';
import { union, uniqBy, without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Inline, Rest } from '../../components/common/Inline';
import { Labelled } from '../../components/common/Labelled';
import { TextBox } from '../../components/common/TextBox';
import { ToggleChip } from '../../components/common/ToggleChip';
import { UnsentNote } from '../../components/shared/UnsentNote';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import { boardName } from '../../utils/describe';

// Hiring and tenders, which schools must announce and parents seldom need.
const SUGGESTED = ['채용', '입찰'];

interface MutedWordsProps {
  studentId: string;
  board: Subscription;
  onChange: (words: string[]) => void;
}

export function MutedWords({
  studentId,
  board: { kind, mutedWords },
  onChange,
}: MutedWordsProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isRefused, setRefused] = useState(false);
  // A word that is switched off keeps its chip, so that a slip is undone by a second tap.
  const [offered, setOffered] = useState(union(SUGGESTED, mutedWords));

  function mute(word: string): boolean {
    const { data: words } = alertChoiceSchema.shape.mutedWords.safeParse(
      uniqBy([...mutedWords, word], searchForm),
    );
    setRefused(!words);
    if (words) {
      setOffered(union(offered, words));
      onChange(words);
    }
    return Boolean(words);
  }
  const muteTyped = (): void => setText(mute(text) ? '' : text);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <AppText color="neutral">
        {t('notices.mutedWordsTip', { board: boardName(kind) })}
      </AppText>
      <Inline wrap>
        {offered.map(word => {
          const isOn = mutedWords.includes(word);
          return (
            <ToggleChip
              key={word}
              icon={isOn ? 'checkmark' : 'add'}
              label={word}
              checked={isOn}
              onPress={() =>
                isOn ? onChange(without(mutedWords, word)) : mute(word)
              }
            />
          );
        })}
      </Inline>
      <Labelled
        label={t('notices.otherWord')}
        error={
          isRefused
            ? t('notices.wordError', {
                length: LIMITS.mutedWordLength,
                most: LIMITS.mutedWords,
              })
            : undefined
        }
      >
        <Inline>
          <Rest>
            <TextBox
              label={t('notices.otherWord')}
              enterKeyHint="done"
              value={text}
              invalid={isRefused}
              onChangeText={next => {
                setText(next);
                setRefused(false);
              }}
              onSubmitEditing={muteTyped}
            />
          </Rest>
          <AppButton
            variant="tinted"
            label={t('notices.addWord')}
            onPress={muteTyped}
          />
        </Inline>
      </Labelled>
      <UnsentNote subject={`child/${studentId}`} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter, paddingTop: 0, gap: 16 },
});
