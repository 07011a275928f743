import { HOUR } from '@notice-board/contract';
import { range } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { yieldToEventLoop } from '../util/waiting';
import type { AttachmentToStore } from './store';

// Writing or deleting megabytes in one commit would keep every other call waiting.
const PIECE_BYTES = 512 * 1024;

/** Call it before the transaction that stores their rows. */
export async function keepPastedPictures(
  { db, clock }: Context,
  attachments: AttachmentToStore[],
): Promise<void> {
  for (const { id, pastedBytes = Buffer.alloc(0) } of attachments) {
    for (const start of range(0, pastedBytes.length, PIECE_BYTES)) {
      await yieldToEventLoop();
      await db
        .insertInto('pastedPictures')
        .values({
          attachmentId: id,
          start,
          storedAt: clock.now(),
          bytes: pastedBytes.subarray(start, start + PIECE_BYTES),
        })
        .execute();
    }
  }
}

export async function readPastedPicture(
  db: Db,
  attachmentId: string,
): Promise<Buffer> {
  const pieces = await db
    .selectFrom('pastedPictures')
    .select('bytes')
    .where('attachmentId', '=', attachmentId)
    .orderBy('start')
    .execute();
  return Buffer.concat(pieces.map(piece => piece.bytes));
}

/** Frees those that no notice has. One that was just kept may be on its way to one. */
export async function sweepPastedPictures({
  db,
  clock,
}: Context): Promise<void> {
  const orphans = await db
    .selectFrom('pastedPictures')
    .select(['attachmentId', 'start'])
    .where(
      sql<SqlBool>`not exists (select 1 from attachments where id = "attachmentId")`,
    )
    .execute();
  for (const piece of orphans) {
    await yieldToEventLoop();
    await db
      .deleteFrom('pastedPictures')
      .where(({ and }) => and(piece))
      .where('storedAt', '<', clock.now() - HOUR)
      .execute();
  }
}
