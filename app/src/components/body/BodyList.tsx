import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TNodeChildrenRenderer, type TNode } from 'react-native-render-html';
import { AppText } from '../common/AppText';

/** The renderer's own lists cannot count 가, 나, 다, or skip a number. */
export function BodyList({ tnode }: { tnode: TNode }): ReactElement {
  const start = Number(tnode.attributes.start ?? 1);
  return (
    <View role="list">
      {tnode.children.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <AppText style={[item.styles.nativeTextFlow, styles.marker]}>
            {item.attributes['data-marker'] ??
              (tnode.tagName === 'ol' ? `${start + index}.` : '•')}
          </AppText>
          <View style={styles.words}>
            <TNodeChildrenRenderer tnode={item} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 6 },
  marker: { flexShrink: 0, maxWidth: '40%' },
  words: { flex: 1 },
});
