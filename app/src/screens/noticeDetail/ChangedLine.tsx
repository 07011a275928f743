import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import type { Piece } from '../../utils/noticeChanges';

/** Old words are struck out and new ones marked. A screen reader is told which is which. */
export function ChangedLine({ pieces }: { pieces: Piece[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const spoken = pieces.map(({ text, change }) =>
    change ? t(`detail.changes.${change}Words`, { text }) : text,
  );
  return (
    <AppText role="group" variant="reading" aria-label={spoken.join(', ')}>
      {pieces.map(({ text, change }, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          <Text style={change && styles[change]}>{text}</Text>
        </Fragment>
      ))}
    </AppText>
  );
}

const useStyles = themedStyles(palette => ({
  removed: { color: palette.danger, textDecorationLine: 'line-through' },
  added: {
    color: palette.success,
    backgroundColor: palette.successTint,
    fontWeight: '700',
  },
}));
