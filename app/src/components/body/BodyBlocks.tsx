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

/** Its text needs no view around it. */
export function BodyParagraph({ tnode }: { tnode: TNode }): ReactElement {
  return <TNodeChildrenRenderer tnode={tnode} />;
}

const styles = StyleSheet.create({ blocks: { gap: BLOCK_GAP } });
