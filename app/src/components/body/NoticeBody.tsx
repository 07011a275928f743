import {
  memo,
  startTransition,
  useContext,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { RenderHTMLSource } from 'react-native-render-html';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { useTranslation } from '../../i18n';
import { BLOCK_GAP, FrameWidth } from './availableWidth';
import { FoldButton } from './FoldButton';
import { portionsOf } from './portions';
import { withoutTags } from './topLevelBlocks';

/** Some twenty screens. A pasted spreadsheet would otherwise mount thousands of views. */
const LINES_AT_FIRST = 600;

/** Draws what is in sight first, and the rest right after. Its width is the nearest `FrameWidth`. */
export const NoticeBody = memo(function Body({
  html,
  startsOutOfSight = false,
}: {
  html: string;
  startsOutOfSight?: boolean;
}): ReactElement {
  const width = useContext(FrameWidth);
  const { t } = useTranslation();
  const [lines, setLines] = useState(LINES_AT_FIRST);
  const { inSight, rest, glimpse, hasMore } = useMemo(
    () => portionsOf(html, lines),
    [html, lines],
  );
  const words = useMemo(() => withoutTags(html), [html]);
  const isWhole = useAfterFirstFrame();
  const atFirst = startsOutOfSight ? [] : [inSight, glimpse];
  const portions = isWhole ? [inSight, rest] : atFirst;
  return (
    // An edit must not reuse the sizes that were measured for the old body. A picture's new size is no edit.
    <View key={words} role="article" aria-busy={!isWhole} style={styles.blocks}>
      {portions.map(
        (portion, index) =>
          portion !== '' && (
            <RenderHTMLSource
              key={index}
              source={{ html: portion }}
              contentWidth={width}
            />
          ),
      )}
      {hasMore && (
        <FoldButton
          label={t('body.readOn')}
          onPress={() => startTransition(() => setLines(2 * lines))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ blocks: { gap: BLOCK_GAP } });
