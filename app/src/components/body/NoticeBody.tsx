import { memo, useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RenderHTMLSource } from 'react-native-render-html';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { BLOCK_GAP, FrameWidth } from './availableWidth';
import { portionsOf } from './portions';

/** Draws what is in sight first, and the rest right after. Its width is the nearest `FrameWidth`. */
export const NoticeBody = memo(function Body({
  html,
}: {
  html: string;
}): ReactElement {
  const width = useContext(FrameWidth);
  const { inSight, rest, glimpse } = useMemo(() => portionsOf(html), [html]);
  const isWhole = useAfterFirstFrame();
  return (
    // An edit must not reuse the sizes that were measured for the old body.
    <View key={html} role="article" aria-busy={!isWhole} style={styles.blocks}>
      {[inSight, isWhole ? rest : glimpse].map(
        (portion, index) =>
          portion !== '' && (
            <RenderHTMLSource
              key={index}
              source={{ html: portion }}
              contentWidth={width}
            />
          ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({ blocks: { gap: BLOCK_GAP } });
