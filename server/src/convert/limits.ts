export const MEGABYTE = 2 ** 20;

export const MOST_FILE_BYTES = 30 * MEGABYTE;
/** A letter's text and styles, inflated. */
export const MOST_TEXT_BYTES = 24 * MEGABYTE;
/** One picture inside a letter, inflated. Crests are often bitmaps of 30 MB. */
export const MOST_PICTURE_BYTES = 64 * MEGABYTE;
export const MOST_PIXELS = 110_000_000;
export const MOST_PAGES = 60;
export const MOST_PICTURES = 200;
export const MOST_WORKER_BYTES = 450 * MEGABYTE;
export const MOST_MILLISECONDS = 60_000;
export const MOST_PARAGRAPHS = 50_000;
/** Records or XML elements in one section, and how deep they nest. */
export const MOST_ELEMENTS = 300_000;
export const MOST_DEPTH = 64;
