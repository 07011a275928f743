import { HOUR } from '@notice-board/contract';
import { chunk, uniq } from 'es-toolkit';
import type { Context } from '../context';
import type { Letter, Strip } from '../convert/types';
import type { Image } from '../documents/blocks';
import { PICTURES_PATH } from '../documents/pictureAddresses';
import { FileStore, type OpenFile } from '../files/fileStore';
import { sharedRuns, yieldToEventLoop } from '../util/waiting';
import type { Download } from './download';
import { packLetter } from './packedLetter';

const DIGESTS_PER_STATEMENT = 500;
const PART_PREFIX = { pictures: '', pages: 'p' };
/** The part that shows all the strips of a tall picture at once. */
export const WHOLE = 'whole';

const sizesOf = (strips: Strip[]): string =>
  JSON.stringify(strips.map(({ width, height }) => [width, height]));

const partsOf = (
  letter: Letter,
  kind: keyof typeof PART_PREFIX,
): [string, Uint8Array][] =>
  letter[kind].map(({ bytes }, index) => [PART_PREFIX[kind] + index, bytes]);

/** A conversion's pictures or pages, at the addresses that an attachment shows them under. */
export function imagesOf(
  attachmentId: string,
  kind: keyof typeof PART_PREFIX,
  sizes: string | null,
): (Required<Image> & { part: string })[] {
  return (JSON.parse(sizes ?? '[]') as [number, number][]).map(
    ([width, height], index) => {
      const part = PART_PREFIX[kind] + index;
      return {
        part,
        address: `${PICTURES_PATH}${attachmentId}/${part}`,
        width,
        height,
      };
    },
  );
}

/** What files were read as, by the digest of their bytes: text in the database, and pictures on disk. */
export class Conversions {
  private readonly files: FileStore;
  private readonly share = sharedRuns<void>();

  constructor(private readonly context: Context) {
    this.files = new FileStore(context.settings);
  }

  /** Converts the bytes unless that was done before. Rejects with `UnreadableFile`. */
  async ensure(file: Download, parentWaits: boolean): Promise<void> {
    const { db, clock } = this.context;
    const { numUpdatedRows } = await db
      .updateTable('conversions')
      .set({ usedAt: clock.now() })
      .where('digest', '=', file.digest)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) {
      await this.make(file, parentWaits);
    }
  }

  make({ bytes, digest }: Download, parentWaits: boolean): Promise<void> {
    const { db, clock, converter } = this.context;
    return this.share(digest, async () => {
      const letter = await converter.run('readFile', [bytes, PICTURES_PATH], {
        parentWaits,
      });
      const { kind } = letter;
      const parts = new Map([
        ...partsOf(letter, 'pictures'),
        ...partsOf(letter, 'pages'),
      ]);
      if (kind === 'image' && parts.size > 1) {
        parts.set(
          WHOLE,
          await converter.run('wholePicture', [bytes], { parentWaits }),
        );
      }
      await this.keep(digest, parts);
      const row = {
        usedAt: clock.now(),
        kind,
        pagesLead: Number(letter.pagesLead),
        links: JSON.stringify(letter.links),
        pictures: sizesOf(letter.pictures),
        pages: sizesOf(letter.pages),
        packed: packLetter(letter),
      };
      await db
        .insertInto('conversions')
        .values({ digest, ...row })
        .onConflict(conflict => conflict.column('digest').doUpdateSet(row))
        .execute();
    });
  }

  open(digest: string, part: string): Promise<OpenFile | undefined> {
    return this.files.open(`${digest}/${part}`);
  }

  /** Frees what no attachment has any more. Each process does so for its own disk. */
  async sweep(): Promise<void> {
    const { db, clock } = this.context;
    for (let after: string | undefined = ''; after !== undefined;) {
      const page: { digest: string }[] = await db
        .selectFrom('conversions')
        .select('digest')
        .where('digest', '>', after)
        .orderBy('digest')
        .limit(DIGESTS_PER_STATEMENT)
        .execute();
      await db
        .deleteFrom('conversions')
        .where('digest', 'in', ['', ...page.map(row => row.digest)])
        // One that was just made may be on its way to an attachment.
        .where('usedAt', '<', clock.now() - HOUR)
        .where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('attachments')
                .select('attachments.digest')
                .whereRef('attachments.digest', '=', 'conversions.digest'),
            ),
          ),
        )
        .execute();
      after = page.at(-1)?.digest;
      await yieldToEventLoop();
    }
    await this.files.sweep(keys => this.findOrphans(keys));
  }

  private async keep(
    digest: string,
    parts: Map<string, Uint8Array>,
  ): Promise<void> {
    try {
      for (const [part, bytes] of parts) {
        await this.files.put(`${digest}/${part}`, bytes);
      }
    } catch (error) {
      // A full disk must not keep a letter's words from parents.
      this.context.log.error({ err: error }, 'could not store a picture');
    }
  }

  private async findOrphans(keys: string[]): Promise<string[]> {
    const digestIn = (key: string): string => key.slice(0, key.indexOf('/'));
    const known = new Set<string>();
    for (const digests of chunk(
      uniq(keys.map(digestIn)),
      DIGESTS_PER_STATEMENT,
    )) {
      const rows = await this.context.db
        .selectFrom('conversions')
        .select('digest')
        .where('digest', 'in', digests)
        .execute();
      rows.forEach(row => known.add(row.digest));
      await yieldToEventLoop();
    }
    return keys.filter(key => !known.has(digestIn(key)));
  }
}
