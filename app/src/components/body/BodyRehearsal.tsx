import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RenderHTMLSource } from 'react-native-render-html';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { FrameWidth } from './availableWidth';
import { portionsOf } from './portions';

const WIDTH = 300;
const SAMPLE =
  '<h3>가</h3><p style="text-align:center"><b>나</b> <span style="color:#ff0000">&lt;다&gt;</span></p><p>1. 라<br>2. 마</p>' +
  '<table><tr><th rowspan="2" style="background-color:#eeeeee">바</th><td><p>사</p></td></tr><tr><td>아</td></tr></table>';

function Sample({ onDrawn }: { onDrawn: () => void }): ReactElement {
  useEffect(onDrawn, [onDrawn]);
  return (
    <View style={styles.unseen}>
      <FrameWidth value={WIDTH}>
        <RenderHTMLSource
          source={{ html: portionsOf(SAMPLE, Infinity).inSight }}
          contentWidth={WIDTH}
        />
      </FrameWidth>
    </View>
  );
}

/** The renderer's first run is by far its slowest, so it is had unseen, before a parent waits for it. */
export function BodyRehearsal(): ReactElement | null {
  const [isOver, setOver] = useState(false);
  return useAfterFirstFrame() && !isOver ? (
    <Sample onDrawn={() => setOver(true)} />
  ) : null;
}

const styles = StyleSheet.create({ unseen: { display: 'none' } });
