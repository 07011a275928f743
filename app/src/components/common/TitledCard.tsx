import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Surface } from './Surface';

interface TitledCardProps {
  icon: GlyphName;
  title: string;
  children: ReactNode;
}

/** A card under a ruled heading. */
export function TitledCard({
  icon,
  title,
  children,
}: TitledCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Surface style={styles.card}>
      <View style={styles.heading}>
        <Glyph name={icon} color="accent" />
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
      </View>
      {children}
    </Surface>
  );
}

const useStyles = themedStyles(palette => ({
  card: { padding: 16, gap: SPACE.gap },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingBottom: SPACE.gap,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
}));
