import { sumBy } from 'es-toolkit';
import type { SortedLetter } from './layout/letterhead';
import { figuresOf, type Figure, type ShownPicture } from './layout/parts';
import { MOST_PICTURES } from './limits';
import type { PreparedPicture, Strip } from './types';

const PIXELS_PER_POINT = 4 / 3;
// A QR code is stored in less. A crest often takes longer to open than all the rest of its letter.
const MOST_QR_BYTES = 100_000;

/** The pictures that one letter shows, and the links in them. */
export class Gallery {
  readonly strips: Strip[] = [];
  readonly links = new Set<string>();

  constructor(private readonly addressPrefix: string) {}

  addLinks(links: string[]): void {
    links.forEach(link => this.links.add(link));
  }

  add({ strips, links }: PreparedPicture): ShownPicture {
    const images = strips.map(strip => ({
      address: this.addressPrefix + (this.strips.push(strip) - 1),
      width: strip.width,
      height: strip.height,
    }));
    this.addLinks(links);
    return {
      address: images[0]?.address ?? '',
      alt: links.length > 0 ? 'QR 코드가 있는 그림' : '',
      links,
      width: images[0]?.width ?? 0,
      height: sumBy(images, image => image.height),
      strips: images.length > 1 ? images : undefined,
    };
  }

  /** Each figure at its printed size. One that cannot be shown is left out, and costs the letter nothing else. */
  async addFigures({
    body,
    imprint,
    crests,
  }: SortedLetter): Promise<Map<Figure, ShownPicture>> {
    const prepare = (figure: Figure): Promise<PreparedPicture | undefined> =>
      figure.prepare().catch(() => undefined);
    const byKey = new Map<string, ShownPicture | undefined>();
    const pictures = new Map<Figure, ShownPicture>();
    for (const figure of figuresOf([...body, ...imprint])) {
      if (!byKey.has(figure.key) && byKey.size < MOST_PICTURES) {
        const prepared = await prepare(figure);
        byKey.set(figure.key, prepared && this.add(prepared));
      }
      const picture = byKey.get(figure.key);
      if (picture) {
        const width =
          Math.round(figure.width * PIXELS_PER_POINT) || picture.width;
        pictures.set(figure, {
          ...picture,
          width,
          height: Math.ceil((width * picture.height) / picture.width),
        });
      }
    }
    for (const crest of crests
      .slice(0, MOST_PICTURES)
      .filter(({ storedBytes }) => storedBytes <= MOST_QR_BYTES)) {
      this.addLinks((await prepare(crest))?.links ?? []);
    }
    return pictures;
  }
}
