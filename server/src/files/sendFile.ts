import type { OutgoingHttpHeaders } from 'node:http';
import { MINUTE } from '@notice-board/contract';
import type { FastifyReply } from 'fastify';
import { within } from '../util/waiting';
import type { OpenFile } from './fileStore';

const CHUNK_BYTES = 64 * 1024;
const WAIT_FOR_READER = MINUTE;

/** Sends a file through one buffer. A stream takes a new one for each chunk, and a crowd outruns the collector. */
export async function sendFile(
  reply: FastifyReply,
  { handle, size }: OpenFile,
  headers: OutgoingHttpHeaders,
): Promise<void> {
  const response = reply
    .hijack()
    .raw.writeHead(200, { ...headers, 'content-length': size });
  const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
  const sendNext = async (): Promise<number> => {
    const { bytesRead } = await handle.read({ buffer });
    return new Promise(resolve =>
      response.write(buffer.subarray(0, bytesRead), error =>
        resolve(error ? 0 : bytesRead),
      ),
    );
  };
  let left = size;
  try {
    while (left > 0) {
      const sent = await within(WAIT_FOR_READER, sendNext());
      if (!sent) {
        return;
      }
      left -= sent;
    }
    response.end();
  } finally {
    if (left > 0) {
      response.destroy();
    }
    await handle.close();
  }
}
