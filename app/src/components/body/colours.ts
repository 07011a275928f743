import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import { PALETTES, type Scheme } from '../../constants/theme';

extend([a11y, mix]);

const AA_CONTRAST = 4.5;
const STEP = 0.02;
/** The backgrounds within a body stay at least this close to the card in contrast. */
const MOST_TINT_CONTRAST = 1.3;

/** A teacher's background, faded towards the card until any of our text reads on it. */
export function tint(colour: string, scheme: Scheme): string {
  const { card } = PALETTES[scheme];
  let share = 1;
  while (
    share > 0 &&
    colord(card).mix(colour, share).contrast(card) >= MOST_TINT_CONTRAST
  ) {
    share -= 2 * STEP;
  }
  return colord(card).mix(colour, Math.max(share, 0)).toHex();
}

/** A teacher's text colour with its hue kept, made just dark or light enough for the card and any tint. */
export function legible(colour: string, scheme: Scheme): string {
  let shade = colord(colour);
  for (
    let steps = 1;
    shade.contrast(PALETTES[scheme].card) < AA_CONTRAST * MOST_TINT_CONTRAST &&
    steps * STEP <= 1;
    steps++
  ) {
    shade = colord(colour).lighten(steps * (scheme === 'dark' ? STEP : -STEP));
  }
  return shade.toHex();
}

export function recolour(style: string, scheme: Scheme): string {
  return style.replace(
    /(background-)?color:(#[\da-f]{6})/g,
    (_all, background = '', colour) =>
      `${background}color:${(background ? tint : legible)(colour, scheme)}`,
  );
}
