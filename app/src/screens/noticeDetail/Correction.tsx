import type { Notice } from '@notice-board/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline } from '../../components/common/Inline';
import { Pill } from '../../components/common/Pill';
import { Surface } from '../../components/common/Surface';
import { useSpoken } from '../../hooks/useSpoken';
import { useTranslation } from '../../i18n';
import {
  changesSince,
  contentToCompare,
  type NoticeChanges,
} from '../../utils/noticeChanges';
import { ChangedLine } from './ChangedLine';
import { FoldButton } from '../../components/body/FoldButton';

const LINES_AT_FIRST = 6;
const LINES_PER_TAP = 100;

function ChangeList({
  title,
  lines,
  pictures,
  files,
}: NoticeChanges): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(LINES_AT_FIRST);
  return (
    <>
      {title.length > 0 && (
        <ChangedLine pieces={[{ text: t('detail.changes.title') }, ...title]} />
      )}
      {lines.slice(0, count).map((pieces, index) => (
        <ChangedLine key={index} pieces={pieces} />
      ))}
      {count < lines.length && (
        <FoldButton
          label={t('detail.changes.more', { count: lines.length - count })}
          onPress={() => setCount(count + LINES_PER_TAP)}
        />
      )}
      {pictures && (
        <Inline>
          <Glyph name="image-outline" color="warning" />
          <AppText variant="row">{t('detail.changes.pictures')}</AppText>
        </Inline>
      )}
      {files.map(({ name, change }, index) => (
        <Inline key={index}>
          <Glyph name="attach" color="warning" />
          <AppText variant="row">
            {t(`detail.changes.${change}`, { name })}
          </AppText>
        </Inline>
      ))}
    </>
  );
}

/** What changed since this parent read the notice. One who has seen it already finds it folded. */
export function Correction({
  notice,
  readKey,
}: {
  notice: Notice;
  readKey: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const isNews = readKey !== notice.contentKey;
  const [isOpen, setOpen] = useState(isNews);
  const before = contentToCompare(notice, readKey);
  const changes = useMemo(
    () => isOpen && before && changesSince(before, notice),
    [before, isOpen, notice],
  );
  const heading = t(
    isNews && readKey !== undefined
      ? 'detail.changes.sinceRead'
      : 'detail.changes.sincePosted',
  );
  useSpoken(isNews ? heading : undefined);
  return (
    <Surface
      role="region"
      aria-label={t('detail.changes.edited')}
      variant="row"
      edge="warning"
      style={styles.card}
    >
      <Inline wrap>
        <Pill tone="warning" label={t('detail.changes.edited')} />
        <AppText variant="label" color="neutral">
          {heading}
        </AppText>
      </Inline>
      {changes && <ChangeList {...changes} />}
      {before && !isOpen && (
        <FoldButton
          label={t('detail.changes.show')}
          onPress={() => setOpen(true)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
