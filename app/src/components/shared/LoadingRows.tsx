import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNERS, SPACE } from '../../constants/theme';
import { Bone, Placeholder } from '../common/Placeholder';

export function LoadingRows({
  height,
  count = 4,
  isResting,
}: {
  height: number;
  count?: number;
  isResting?: boolean;
}): ReactElement {
  return (
    <Placeholder isResting={isResting} style={styles.rows}>
      {range(count).map(row => (
        <Bone key={row} height={height} radius={CORNERS.row} />
      ))}
    </Placeholder>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.gap } });
