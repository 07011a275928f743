import { colord, extend } from 'colord';
import names from 'colord/plugins/names';

extend([names]);

const COLOUR_VALUE = /#\w+|\w+\([^)]*\)|^\w+/;
// Below this spread between its channels a colour is a grey, and the app's own text colour replaces it.
const LEAST_CHROMA = 50;

function colourOf(
  value: string | undefined,
): { hex: string; chroma: number; darkest: number } | undefined {
  const colour = value
    ? colord(COLOUR_VALUE.exec(value.slice(0, 100))?.[0] ?? '')
    : undefined;
  if (!colour?.isValid() || colour.alpha() === 0) {
    return undefined;
  }
  const { r, g, b } = colour.toRgb();
  const darkest = Math.min(r, g, b);
  return {
    hex: colour.alpha(1).toHex(),
    chroma: Math.max(r, g, b) - darkest,
    darkest,
  };
}

/** A colour of words, unless it is a grey. */
export function vivid(value: string | undefined): string | undefined {
  const colour = colourOf(value);
  return colour && colour.chroma >= LEAST_CHROMA ? colour.hex : undefined;
}

/** A cell's background, unless it is as good as white. */
export function shade(value: string | undefined): string | undefined {
  const colour = colourOf(value);
  return colour && colour.darkest < 248 ? colour.hex : undefined;
}
