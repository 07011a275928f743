import { useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { TNode } from 'react-native-render-html';
import { TYPE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Inline } from '../common/Inline';
import { useAvailableWidth } from './availableWidth';
import { TableBand } from './TableBand';
import { cellsOf } from './tableCells';
import { bandsOf, columnWidths, extent } from './tableGrid';

export function BodyTable({ tnode }: { tnode: TNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const available = useAvailableWidth(tnode) - 1;
  const em = TYPE.body.fontSize * useWindowDimensions().fontScale;
  const { bands, columns } = useMemo(() => {
    const cells = cellsOf(tnode, em);
    return { bands: bandsOf(cells), columns: columnWidths(cells, available) };
  }, [available, em, tnode]);
  const width = extent(columns, 0, columns.length);

  const table = (
    <View role="table" style={[styles.table, { width: width + 1 }]}>
      {bands.map((cells, index) => (
        <TableBand key={index} cells={cells} columns={columns} />
      ))}
    </View>
  );
  if (width < available + 1) {
    return table;
  }
  return (
    <View style={styles.wide}>
      <Inline gap={4}>
        <Glyph name="swap-horizontal" size={14} />
        <AppText variant="badge" color="secondary">
          {t('body.wideTable')}
        </AppText>
      </Inline>
      <ScrollView
        horizontal
        nestedScrollEnabled
        persistentScrollbar
        tabIndex={0}
      >
        {table}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  table: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: palette.rule },
  wide: { gap: 4 },
}));
