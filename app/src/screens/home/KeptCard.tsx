import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline } from '../../components/common/Inline';
import { Surface } from '../../components/common/Surface';
import { useTranslation } from '../../i18n';
import type { KeptNotice } from '../../store/keptNotices';
import { KeptRow } from './KeptRow';

interface KeptCardProps {
  kept: KeptNotice[];
  onTick: (kept: KeptNotice) => void;
}

/** 챙길 일: the notices that the parent keeps in sight until they are ticked off. */
export function KeptCard({ kept, onTick }: KeptCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (kept.length === 0) {
    return null;
  }
  return (
    <Surface style={styles.card}>
      <Inline gap={6} style={styles.heading}>
        <Glyph name="bookmark" size={15} color="accent" />
        <AppText role="heading" aria-level={2} variant="label" color="accent">
          {t('home.kept')}
        </AppText>
      </Inline>
      {kept.map(each => (
        <KeptRow key={each.notice.id} kept={each} onTick={() => onTick(each)} />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingTop: 12, paddingBottom: 4 },
  heading: { paddingHorizontal: 12 },
});
