import { sumBy } from 'es-toolkit';
import { PixelRatio, type ImageProps } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A whole picture, or one part of a very tall one. */
export interface Strip extends Size {
  /** Missing until it has been loaded. */
  uri?: string;
}

/** Android shrinks a picture's long side to this, unless it is told not to sample. */
const SAMPLED_SIDE = 2048;
/** A strip has about 3 megapixels at most, so this bounds the unsampled bitmaps at about 80 MB. */
const MOST_UNSAMPLED_STRIPS = 6;

/** In whole device pixels, or a hairline would show between two strips. */
export const heightAt = (width: number, strips: readonly Size[]): number =>
  sumBy(strips, strip =>
    PixelRatio.roundToNearestPixel((width * strip.height) / strip.width),
  );

export function resizeMethodFor(
  largestDrawn: Size,
  stripCount: number,
): ImageProps['resizeMethod'] {
  const side = Math.max(largestDrawn.width, largestDrawn.height);
  if (PixelRatio.getPixelSizeForLayoutSize(side) <= SAMPLED_SIDE) {
    return 'resize';
  }
  return stripCount <= MOST_UNSAMPLED_STRIPS ? 'none' : 'scale';
}
