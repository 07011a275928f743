import { isUtf8 } from 'node:buffer';
import { sortBy } from 'es-toolkit';
import type { AttachmentRow } from '../db/tables/attachments';
import { asSourceError } from '../sites/errors';
import { intervals, type Timing } from '../util/intervals';
import { download, downloadIfChanged, type FileOrigin } from './download';
import type { Match } from './match';

// An album is gone through in turns, over several reads of its post.
const MOST_CHECKS_PER_READ = 6;
// Letters and posters, which hold the fees and dates, are smaller. Photos are not.
const LIGHT_BYTES = 3 * 2 ** 20;
// In poll intervals: just under the hour at which a new post is read again.
const HEAVY_FILE_GAP = 5;

type StoredMatch = Match & { stored: AttachmentRow };

/** A file that nobody has seen needs no check, and one that must be downloaded whole is checked less often. */
function isDue(
  context: Timing,
  { stored, isReplaced }: StoredMatch,
  wasEdited: boolean,
): boolean {
  const isCheap = stored.validator !== null || stored.size <= LIGHT_BYTES;
  const gap = isCheap || wasEdited ? 0 : intervals(context, HEAVY_FILE_GAP);
  return (
    isReplaced ||
    (stored.digest !== null && context.clock.now() - stored.checkedAt >= gap)
  );
}

/** Some sites answer with a line of text, or nothing, while their file server is away. */
const isExcuse = (bytes: Buffer): boolean =>
  bytes.length < 200 && isUtf8(bytes);

async function compareBytes(
  { clock }: Timing,
  origin: FileOrigin,
  { source, stored, isReplaced: hasMoved }: StoredMatch,
): Promise<Partial<Match>> {
  const digest = stored.digest ?? (await download(origin, stored.url)).digest;
  const file = await downloadIfChanged(
    origin,
    source.url,
    hasMoved ? null : stored.validator,
  );
  // A visitor counter, or a download that broke off, does not give the same bytes twice.
  if (
    file &&
    file.digest !== digest &&
    !(stored.status === 'ready' && isExcuse(file.bytes)) &&
    file.digest === (await download(origin, source.url)).digest
  ) {
    return { isReplaced: true, newDigest: hasMoved ? undefined : file.digest };
  }
  return file?.digest === digest
    ? {
        isReplaced: false,
        checked: { checkedAt: clock.now(), validator: file.validator },
      }
    : {};
}

/** Asks the site whether stored files are still the same. Where it does not tell, the address decides. */
export async function recheckAttachments(
  context: Timing,
  origin: FileOrigin,
  matches: Match[],
  wasEdited: boolean,
): Promise<Match[]> {
  const checked = matches.map(match => ({ ...match }));
  const due = checked
    .filter((match): match is StoredMatch =>
      Boolean(match.stored?.url && match.source.url),
    )
    .filter(match => isDue(context, match, wasEdited));
  const inTurn = sortBy(due, [
    ({ stored, isReplaced }) => (isReplaced ? -1 : stored.checkedAt),
  ]);
  const downHosts = new Set<string>();
  for (const match of inTurn.slice(0, MOST_CHECKS_PER_READ)) {
    const { host, validator } = match.stored;
    match.checked = { checkedAt: context.clock.now(), validator };
    try {
      if (!downHosts.has(host)) {
        Object.assign(match, await compareBytes(context, origin, match));
      }
    } catch (error) {
      const { reason, tooLarge } = asSourceError(error);
      // We once had all of it, so a file that is now too large is another.
      match.isReplaced ||= tooLarge;
      if (reason === 'siteDown') {
        downHosts.add(host);
      }
    }
  }
  return checked;
}
