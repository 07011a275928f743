import { memo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { TNodeChildrenRenderer, type TNode } from 'react-native-render-html';
import { TYPE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { FrameWidth } from './availableWidth';
import { CELL_PADDING, type TableCell } from './tableCells';
import { extent, fitTracks } from './tableGrid';

interface TableBandProps {
  cells: TableCell[];
  columns: number[];
}

const LINE = 1;
const ONE_LINE_HIGH = TYPE.body.lineHeight + 2 * CELL_PADDING;

const CellContent = memo(function Content({
  tnode,
  width,
}: {
  tnode: TNode;
  width: number;
}): ReactElement {
  return (
    <FrameWidth value={width - LINE - 2 * CELL_PADDING}>
      <TNodeChildrenRenderer tnode={tnode} />
    </FrameWidth>
  );
});

/** One row, or several that a cell spans. Flexbox cannot span rows, so those are measured and then placed. */
export function TableBand({ cells, columns }: TableBandProps): ReactElement {
  const styles = useStyles();
  const [heights, setHeights] = useState<Record<number, number>>({});
  const spansRows = cells.some(cell => cell.rowspan > 1);
  const rows = fitTracks(
    cells.map((cell, index) => ({
      start: cell.row,
      span: cell.rowspan,
      size: (heights[index] ?? ONE_LINE_HIGH) + LINE,
    })),
  );

  const measure = (index: number) => (event: LayoutChangeEvent) => {
    const height = Math.ceil(event.nativeEvent.layout.height);
    // A screen that is hidden under another measures nothing.
    setHeights(known =>
      height === 0 || height === (known[index] ?? ONE_LINE_HIGH)
        ? known
        : { ...known, [index]: height },
    );
  };

  return (
    <View
      role="row"
      style={spansRows ? { height: extent(rows, 0, rows.length) } : styles.row}
    >
      {cells.map(({ tnode, row, rowspan, column, colspan }, index) => {
        const width = extent(columns, column, colspan);
        const place = spansRows && {
          left: extent(columns, 0, column),
          top: extent(rows, 0, row),
          // A phone cuts text to a fixed height, so the cell would never measure taller.
          minHeight: extent(rows, row, rowspan),
        };
        const content = <CellContent tnode={tnode} width={width} />;
        return (
          <View
            key={index}
            role="cell"
            style={[
              styles.cell,
              {
                width,
                backgroundColor: tnode.styles.nativeBlockRet.backgroundColor,
              },
              place ? [styles.placed, place] : styles.content,
            ]}
          >
            {spansRows ? (
              <View style={styles.content} onLayout={measure(index)}>
                {content}
              </View>
            ) : (
              content
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row' },
  cell: {
    justifyContent: 'center',
    borderRightWidth: LINE,
    borderBottomWidth: LINE,
    borderColor: palette.rule,
  },
  placed: { position: 'absolute' },
  content: { padding: CELL_PADDING, gap: 6 },
}));
