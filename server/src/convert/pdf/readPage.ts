import { hash } from 'node:crypto';
import { partition, sumBy } from 'es-toolkit';
import { BLANK_LINE, lettersOf, type Part } from '../layout/parts';
import { preparePixels } from '../pictures/prepare';
import { LONGEST_SIDE, phoneScale } from '../pictures/strips';
import type { Area, PreparedPicture } from '../types';
import { Arrangement, type Placed } from './arrange';
import {
  around,
  clusters,
  extentOf,
  middleOf,
  overlapOf,
  shortSideOf,
  sizeOf,
  touches,
} from './geometry';
import { glyphsIn, markRuledText, restyle } from './markText';
import type { Page } from './page';
import { readAnnotations, readDrawing } from './readDrawing';
import { readGlyphs } from './readGlyphs';
import { findRulings, joinRules, passThrough } from './rulings';
import type { SpareFont } from './spareFont';
import { isInk } from './textLines';

// A page with more of these is artwork, and is not searched for tables and figures.
const MOST_RULES = 600;
const MOST_IMAGE_PIECES = 2000;
const MOST_FIGURES = 12;
const MOST_ARTWORK = 40;
const SMALLEST_FIGURE = 24;
const FIGURE_SCALE = 5;
const WIDEST_FIGURE = 1200;
// A picture under more letters is their background.
const MOST_LETTERS_ON_FIGURE = 5;
const FEWEST_LETTERS = 100;
const MOST_ODD_SHARE = 0.1;
// Hancom's equation font keeps its digits here.
const EQUATION_SIGN = /[\ue000-\uefff]/;
const PAGE_NUMBER = /^-\d{1,2}-$/;

export interface ReadPage {
  parts: Part[];
  picture: PreparedPicture;
  /** Its reflowed text would leave something out, or put it in the wrong place. */
  isBetterSeen: boolean;
}

function drawForPhone(
  page: Page,
  area: Area,
  widest: number,
): Promise<PreparedPicture> {
  const { width, height } = sizeOf(area);
  const scale = Math.min(FIGURE_SCALE, phoneScale(width, height, widest));
  return page.draw(area, scale, preparePixels);
}

/** Pictures are often stored in slices, which share two edges and meet with no line between them. */
function areSlices(one: Area, other: Area, rules: Area[]): boolean {
  return (
    touches(one, other, 0.5) &&
    (['left', 'top', 'right', 'bottom'] as const).filter(
      edge => Math.abs(one[edge] - other[edge]) < 0.5,
    ).length >= 2 &&
    !passThrough(rules, middleOf(overlapOf(one, other)))
  );
}

const figureAreas = (images: Area[], rules: Area[]): Area[] =>
  clusters(images, (one, other) => areSlices(one, other, rules))
    .map(around)
    .filter(area => shortSideOf(area) >= SMALLEST_FIGURE);

/** It is cut from the drawn page, so that it has its mask and whatever was drawn over it. */
async function figureAt(page: Page, area: Area): Promise<Placed> {
  const prepared = await drawForPhone(page, area, WIDEST_FIGURE);
  const key = hash(
    'sha256',
    Buffer.concat(prepared.strips.map(strip => strip.bytes)),
  );
  return {
    ...area,
    part: {
      type: 'figure',
      ...sizeOf(area),
      key,
      storedBytes: 0,
      prepare: async () => prepared,
    },
  };
}

export async function readPage(
  page: Page,
  spareFont: SpareFont,
): Promise<ReadPage> {
  const { rules: pieces, shades, images, artworkCount } = readDrawing(page);
  const { links, isMarkedUp } = readAnnotations(page);
  const text = readGlyphs(page, spareFont);
  const glyphs = glyphsIn(page.area, text.glyphs);
  links.forEach(link => restyle(glyphsIn(link, glyphs), { href: link.href }));

  const rules = joinRules(pieces);
  const areas = figureAreas(images.slice(0, MOST_IMAGE_PIECES), rules);
  const isArtwork =
    artworkCount > MOST_ARTWORK ||
    rules.length > MOST_RULES ||
    images.length > MOST_IMAGE_PIECES ||
    areas.length > MOST_FIGURES;
  const [figures, backgrounds] = partition(
    areas.slice(0, MOST_FIGURES),
    area =>
      glyphsIn(area, glyphs).filter(isInk).length <= MOST_LETTERS_ON_FIGURE,
  );
  const isScan =
    glyphs.length < FEWEST_LETTERS &&
    sumBy(areas, extentOf) > extentOf(page.area) / 3;
  const placed: Placed[] = [];
  for (const area of isScan || isArtwork ? [] : figures) {
    placed.push(await figureAt(page, area));
  }

  const borders = isArtwork ? [] : markRuledText(glyphs, rules);
  const arrangement = new Arrangement(glyphs, placed, shades);
  findRulings(borders).forEach(ruling => arrangement.addTable(ruling));
  const parts = arrangement
    .finish()
    .filter(part => !PAGE_NUMBER.test(lettersOf([part])));
  return {
    parts: [...parts, BLANK_LINE],
    picture: await drawForPhone(page, page.area, LONGEST_SIDE),
    isBetterSeen:
      isScan ||
      isArtwork ||
      isMarkedUp ||
      glyphs.some(glyph => EQUATION_SIGN.test(glyph.text)) ||
      arrangement.isUnsure ||
      sumBy(backgrounds, extentOf) > extentOf(page.area) / 10 ||
      text.oddCount > glyphs.length * MOST_ODD_SHARE,
  };
}
