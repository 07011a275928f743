import { memoize, range } from 'es-toolkit';
import { shade } from '../../documents/colours';
import { linkAddress } from '../../documents/links';
import type { Area } from '../types';
import {
  around,
  between,
  overlapOf,
  shortSideOf,
  within,
  type Placing,
  type Point,
} from './geometry';
import type { Page } from './page';
import { colourOf, floats, integers, pdfium, utf8 } from './pdfium';

const [PATH, IMAGE, FORM] = [2, 3, 5];
const LINE_TO = 0;
const LINK = 2;
const THICKEST_RULE = 2.5;
const STRAIGHT = 0.5;
const RECTANGLE_SEGMENTS = 5;

/** What a page shows besides its letters. */
export interface Drawing {
  /** Level and upright lines. */
  rules: Area[];
  shades: (Area & { shade?: string })[];
  images: Area[];
  /** How many filled shapes are not rectangles: artwork, or letters turned into outlines. */
  artworkCount: number;
}

function endOf(segment: number, place: Placing): Point {
  const [x, y] = floats((toX, toY) =>
    pdfium._FPDFPathSegment_GetPoint(segment, toX, toY),
  );
  return place(x, y);
}

/** A cropped picture is stored whole, behind windows. */
function windowsOf(image: number, place: Placing): Area[] {
  const clip = pdfium._FPDFPageObj_GetClipPath(image);
  return range(Math.max(0, pdfium._FPDFClipPath_CountPaths(clip))).map(path =>
    around(
      range(pdfium._FPDFClipPath_CountPathSegments(clip, path))
        .map(index =>
          endOf(pdfium._FPDFClipPath_GetPathSegment(clip, path, index), place),
        )
        .map(point => between(point, point)),
    ),
  );
}

function straightLines(path: number, place: Placing): Area[] {
  const lines: Area[] = [];
  let last: Point | undefined;
  for (let index = 0; index < pdfium._FPDFPath_CountSegments(path); index++) {
    const segment = pdfium._FPDFPath_GetPathSegment(path, index);
    const point = endOf(segment, place);
    if (last && pdfium._FPDFPathSegment_GetType(segment) === LINE_TO) {
      lines.push(between(last, point));
    }
    last = point;
  }
  return lines.filter(line => shortSideOf(line) <= STRAIGHT);
}

export function readDrawing(page: Page): Drawing {
  const drawing: Drawing = {
    rules: [],
    shades: [],
    images: [],
    artworkCount: 0,
  };
  const shadeOf = memoize(shade);
  const readPath = (path: number, area: Area, place: Placing): void => {
    const [isFilled, isStroked] = integers((toFill, toStroke) =>
      pdfium._FPDFPath_GetDrawMode(path, toFill, toStroke),
    );
    const fill = isFilled ? shadeOf(colourOf(path, 'Fill')) : undefined;
    if (isStroked && shadeOf(colourOf(path, 'Stroke'))) {
      straightLines(path, place).forEach(line => drawing.rules.push(line));
    }
    if (fill && shortSideOf(area) <= THICKEST_RULE) {
      drawing.rules.push(area);
    } else if (
      isFilled &&
      pdfium._FPDFPath_CountSegments(path) <= RECTANGLE_SEGMENTS
    ) {
      drawing.shades.push({ ...area, shade: fill });
    } else if (isFilled) {
      drawing.artworkCount++;
    }
  };
  const read = (object: number, place: Placing): void => {
    const type = pdfium._FPDFPageObj_GetType(object);
    if (![PATH, IMAGE, FORM].includes(type)) {
      return;
    }
    const [x1, y1, x2, y2] = floats((...slots) =>
      pdfium._FPDFPageObj_GetBounds(object, ...slots),
    );
    const area = between(place(x1, y1), place(x2, y2));
    const inner = within(
      place,
      floats(to => pdfium._FPDFPageObj_GetMatrix(object, to)),
    );
    if (type === IMAGE) {
      drawing.images.push(
        [page.area, ...windowsOf(object, place)].reduce(overlapOf, area),
      );
    } else if (type === PATH) {
      readPath(object, area, inner);
    } else {
      for (
        let index = 0;
        index < pdfium._FPDFFormObj_CountObjects(object);
        index++
      ) {
        read(pdfium._FPDFFormObj_GetObject(object, index), inner);
      }
    }
  };
  for (
    let index = 0;
    index < pdfium._FPDFPage_CountObjects(page.handle);
    index++
  ) {
    read(pdfium._FPDFPage_GetObject(page.handle, index), page.place);
  }
  return drawing;
}

/** A page's links, and whether anything else was added on top of it, such as a note or a strike. */
export function readAnnotations(page: Page): {
  links: (Area & { href: string })[];
  isMarkedUp: boolean;
} {
  const links = [];
  let isMarkedUp = false;
  for (
    let index = 0;
    index < pdfium._FPDFPage_GetAnnotCount(page.handle);
    index++
  ) {
    const annotation = pdfium._FPDFPage_GetAnnot(page.handle, index);
    const action = pdfium._FPDFLink_GetAction(
      pdfium._FPDFAnnot_GetLink(annotation),
    );
    const href = linkAddress(
      utf8((to, room) =>
        pdfium._FPDFAction_GetURIPath(page.document, action, to, room),
      ),
    );
    if (href) {
      const [x1, y1, x2, y2] = floats(to =>
        pdfium._FPDFAnnot_GetRect(annotation, to),
      );
      links.push({ ...between(page.place(x1, y1), page.place(x2, y2)), href });
    }
    isMarkedUp ||= pdfium._FPDFAnnot_GetSubtype(annotation) !== LINK;
    pdfium._FPDFPage_CloseAnnot(annotation);
  }
  return { links, isMarkedUp };
}
