import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TNodeChildrenRenderer, type TNode } from 'react-native-render-html';

export function BodyBlocks({ tnode }: { tnode: TNode }): ReactElement {
  return (
    <View role="article" style={styles.blocks}>
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: 14 } });
