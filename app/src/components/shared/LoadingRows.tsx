import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNERS, SPACE } from '../../constants/theme';
import { Bone, Placeholder } from '../common/Placeholder';

export function LoadingRows({
  height,
  count = 4,
}: {
  height: number;
  count?: number;
}): ReactElement {
  return (
    <Placeholder style={styles.rows}>
      {range(count).map(row => (
        <Bone key={row} height={height} radius={CORNERS.row} />
      ))}
    </Placeholder>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.gap } });
