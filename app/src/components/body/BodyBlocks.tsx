import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TNodeRenderer, type TNode } from 'react-native-render-html';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { textOf } from './tableCells';

const SCREENFUL_OF_CHARACTERS = 400;

function firstScreenful(blocks: readonly TNode[]): TNode[] {
  let length = 0;
  const last = blocks.findIndex(
    block => (length += textOf(block).length) >= SCREENFUL_OF_CHARACTERS,
  );
  return blocks.slice(0, last < 0 ? undefined : last + 1);
}

/** Draws what is in sight first, and the rest right after. */
export function BodyBlocks({
  tnode: { children },
}: {
  tnode: TNode;
}): ReactElement {
  const blocks = useAfterFirstFrame() ? children : firstScreenful(children);
  return (
    <View
      role="article"
      aria-busy={blocks.length < children.length}
      style={styles.blocks}
    >
      {blocks.map((block, index) => (
        <TNodeRenderer
          key={index}
          tnode={block}
          renderIndex={index}
          renderLength={children.length}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: 14 } });
