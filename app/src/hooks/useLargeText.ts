import { useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../constants/browserTextScale';

const NARROWEST_SIDE_BY_SIDE = 280;

/** Whether text is so large for this screen that rows must stack and ornaments give way. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * BROWSER_TEXT_SCALE) < NARROWEST_SIDE_BY_SIDE;
}
