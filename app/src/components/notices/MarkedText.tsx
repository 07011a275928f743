import { findWord, searchWords } from '@notice-board/contract';
import { compact, sortBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { themedStyles } from '../../hooks/usePalette';
import { AppText, type AppTextProps } from '../common/AppText';

interface MarkedTextProps extends AppTextProps {
  text: string;
  query?: string;
}

/** A wider gap stands for each line break, and a list's number stays with its item. */
const runTogether = (text: string): string =>
  compact(
    text.split('\n').map(line =>
      line
        .trim()
        .replace(/\s+/g, ' ')
        .replace(/^(\d+[.)]) /, '$1\u00a0'),
    ),
  ).join('\u2002 ');

/** Marks the words of a search where each first stands. Given few lines, it runs the text's own together. */
export function MarkedText({
  text,
  query = '',
  ...rest
}: MarkedTextProps): ReactElement {
  const styles = useStyles();
  const line = (rest.numberOfLines ? runTogether(text) : text).normalize('NFC');
  const matches = searchWords(query).flatMap(
    word => findWord(line, word) ?? [],
  );
  const parts: ReactNode[] = [];
  let from = 0;
  for (const { start, end } of sortBy(matches, ['start'])) {
    if (end > from) {
      parts.push(
        line.slice(from, start),
        <Text key={end} style={styles.match}>
          {line.slice(Math.max(from, start), end)}
        </Text>,
      );
      from = end;
    }
  }
  return (
    <AppText {...rest}>
      {parts}
      {line.slice(from)}
    </AppText>
  );
}

const useStyles = themedStyles(palette => ({
  match: {
    fontWeight: '700',
    color: palette.text,
    backgroundColor: palette.marker,
  },
}));
