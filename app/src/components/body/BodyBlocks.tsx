import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TNodeChildrenRenderer, type TNode } from 'react-native-render-html';
import { BLOCK_GAP } from './availableWidth';

export function BodyBlocks({ tnode }: { tnode: TNode }): ReactElement {
  return (
    <View style={styles.blocks}>
      <TNodeChildrenRenderer tnode={tnode} />
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: BLOCK_GAP } });
