const DEFAULT_FONT_SIZE = 16;

/** react-native-web sizes text in pixels, which would ignore the reader's font size setting. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(window.getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_FONT_SIZE;
