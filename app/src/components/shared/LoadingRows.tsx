import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNERS, SPACE } from '../../constants/theme';
import { Bone, Placeholder } from '../common/Placeholder';

export function LoadingRows({ height }: { height: number }): ReactElement {
  return (
    <Placeholder style={styles.rows}>
      {[1, 2, 3, 4].map(row => (
        <Bone key={row} height={height} radius={CORNERS.row} />
      ))}
    </Placeholder>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.gap } });
