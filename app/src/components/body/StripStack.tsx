import type { ReactElement } from 'react';
import { Image, View, type ViewProps } from 'react-native';
import { INKS } from '../../constants/theme';
import { Bone, Placeholder } from '../common/Placeholder';
import {
  heightAt,
  resizeMethodFor,
  type Strip,
} from '../../utils/pictureStrips';

interface StripStackProps extends ViewProps {
  strips: readonly Strip[];
  width: number;
  mostZoom?: number;
}

export function StripStack({
  strips,
  width,
  mostZoom = 1,
  style,
  ...rest
}: StripStackProps): ReactElement {
  return (
    <View {...rest} style={[style, { width }]}>
      {strips.map((strip, index) => {
        const height = heightAt(width, [strip]);
        return strip.uri ? (
          <Image
            key={index}
            source={{ uri: strip.uri }}
            resizeMode="stretch"
            resizeMethod={resizeMethodFor(
              { width: width * mostZoom, height: height * mostZoom },
              strips.length,
            )}
            // A transparent picture was drawn for a white page.
            style={{ width, height, backgroundColor: INKS.paper }}
          />
        ) : (
          <Placeholder key={index}>
            <Bone height={height} radius={0} />
          </Placeholder>
        );
      })}
    </View>
  );
}
