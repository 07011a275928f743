import { hash, randomBytes } from 'node:crypto';
import { chunk } from 'es-toolkit';
import type { Kysely } from 'kysely';

const WEEK = 7 * 24 * 60 * 60 * 1000;
const BATCH = 500;

interface StoredNotice {
  id: string;
  sourcePostId: string;
  sourceUrl: string;
  title: string;
  postedAt: string;
  bodyText: string;
  attachments: string;
}

type Db = Kysely<{
  notices: StoredNotice & {
    storedAt: number;
    preview: string;
    addressKey: string;
  };
  pictures: {
    token: string;
    noticeId: string;
    url: string | null;
    bytes: Buffer;
  };
  attachments: Record<string, unknown>;
  pastedPictures: Record<string, unknown>;
  noticeTexts: Record<string, unknown>;
}>;

const filesOf = (notice: StoredNotice): { name: string; url: string }[] =>
  JSON.parse(notice.attachments);

const squeezed = (text: string): string =>
  text.replace(/[\s\p{Default_Ignorable_Code_Point}]+/gu, '').toLowerCase();

/** A rough one. The next read of the post writes it anew. */
function previewOf(notice: StoredNotice): string {
  const words = notice.bodyText
    .slice(0, 1000)
    .split('\n')
    .map(line => line.trim())
    .filter(line => line && squeezed(line) !== squeezed(notice.title))
    .join('\n');
  return (
    words.replace(/^(.{199}).{2,}/su, '$1…') || (filesOf(notice)[0]?.name ?? '')
  );
}

async function writeTexts(db: Db, notices: StoredNotice[]): Promise<void> {
  const texts = notices.map(notice => ({
    noticeId: notice.id,
    searchForm: squeezed(
      [notice.bodyText, ...filesOf(notice).map(file => file.name)].join(''),
    ),
  }));
  await db.insertInto('noticeTexts').values(texts).execute();
  for (const notice of notices) {
    await db
      .updateTable('notices')
      .set({
        preview: previewOf(notice),
        addressKey: hash(
          'sha256',
          `${notice.sourcePostId}\n${notice.sourceUrl}`,
          'base64url',
        ).slice(0, 16),
      })
      .where('id', '=', notice.id)
      .execute();
  }
}

async function writeAttachments(
  db: Db,
  notices: StoredNotice[],
  recentFrom: number,
): Promise<void> {
  const pictures = await db
    .selectFrom('pictures')
    .select(['token', 'noticeId', 'url'])
    .where(
      'noticeId',
      'in',
      notices.map(notice => notice.id),
    )
    .execute();
  const rows = notices.flatMap(notice =>
    [
      ...filesOf(notice).map(({ name, url }) => ({
        id: randomBytes(24).toString('base64url'),
        role: 'file',
        name,
        url,
      })),
      ...pictures
        .filter(picture => picture.noticeId === notice.id)
        .map(({ token, url }) => ({
          id: token,
          role: 'picture',
          name: '',
          url: url ?? '',
        })),
    ].map((source, position) => ({
      ...source,
      noticeId: notice.id,
      position,
      host: URL.parse(source.url)?.hostname ?? '',
      status: 'pending',
      size: 0,
      checkedAt: 0,
      failures: 0,
      // A replacement can be seen only in a file that we have had.
      fetchAt: Date.parse(notice.postedAt) >= recentFrom ? recentFrom : null,
    })),
  );
  for (const part of chunk(rows, BATCH)) {
    await db.insertInto('attachments').values(part).execute();
  }
  for (const { token } of pictures.filter(picture => !picture.url)) {
    const { bytes } = await db
      .selectFrom('pictures')
      .select('bytes')
      .where('token', '=', token)
      .executeTakeFirstOrThrow();
    await db
      .insertInto('pastedPictures')
      .values({ attachmentId: token, start: 0, storedAt: 0, bytes })
      .execute();
    await db
      .updateTable('attachments')
      .set({ digest: hash('sha256', bytes, 'base64url'), size: bytes.length })
      .where('id', '=', token)
      .execute();
  }
}

/** Gives the notices of 0.1.0 their attachment rows, previews and search texts. */
export async function moveStoredContent(
  database: Kysely<unknown>,
): Promise<void> {
  const db = database as Db;
  const { latest } = await db
    .selectFrom('notices')
    .select(({ fn }) => fn.max('storedAt').as('latest'))
    .executeTakeFirstOrThrow();
  for (let after: string | undefined = ''; after !== undefined;) {
    const notices: StoredNotice[] = await db
      .selectFrom('notices')
      .select([
        'id',
        'sourcePostId',
        'sourceUrl',
        'title',
        'postedAt',
        'bodyText',
        'attachments',
      ])
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH)
      .execute();
    if (notices.length > 0) {
      await writeTexts(db, notices);
      await writeAttachments(db, notices, latest - WEEK);
    }
    after = notices.at(-1)?.id;
  }
}
