import type { Notice } from '@notice-board/contract';
import { groupBy, pick, uniq } from 'es-toolkit';
import type { Db } from '../db/database';
import { isAmong, prepared } from '../db/prepared';
import { PICTURES_PATH } from '../documents/pictureAddresses';
import { placePictures } from '../documents/placePictures';
import { imagesOf } from './conversions';

type StoredBody = Pick<Notice, 'id' | 'bodyHtml'>;

const readRows = prepared((db, { noticeIds }: { noticeIds: string[] }) =>
  db
    .selectFrom('attachments')
    .leftJoin('conversions', join =>
      join
        .onRef('conversions.digest', '=', 'attachments.digest')
        .on('role', '=', 'picture'),
    )
    .select([
      'id',
      'noticeId',
      'role',
      'name',
      'url',
      'status',
      'reason',
      'links',
      'pictures',
    ])
    .where(isAmong(db, 'noticeId', { texts: noticeIds }))
    .orderBy('position'),
);

/** Looks up a page of notices' pictures and files. What it gives tells how the API shows each notice's. */
export async function presentAttachments(
  db: Db,
  notices: readonly StoredBody[],
): Promise<
  (notice: StoredBody) => Pick<Notice, 'bodyHtml' | 'attachments' | 'links'>
> {
  const rows = await readRows(db, { noticeIds: notices.map(({ id }) => id) });
  const rowsByNotice = groupBy(rows, row => row.noticeId);

  return ({ id, bodyHtml }) => {
    const { file = [], picture = [] } = groupBy(
      rowsByNotice[id] ?? [],
      row => row.role,
    );
    const strips = new Map(
      picture.map(row => [
        PICTURES_PATH + row.id,
        imagesOf(row.id, 'pictures', row.pictures),
      ]),
    );
    return {
      bodyHtml:
        strips.size > 0
          ? placePictures(bodyHtml, address => strips.get(address))
          : bodyHtml,
      attachments: file.map(row =>
        pick(row, ['id', 'name', 'url', 'status', 'reason']),
      ),
      links: uniq(
        picture.flatMap((row): string[] => JSON.parse(row.links ?? '[]')),
      ),
    };
  };
}
