/** A phone enlarges text by itself, so sizes are left as written. */
export const BROWSER_TEXT_SCALE: number = 1;
