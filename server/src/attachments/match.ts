import { randomBytes } from 'node:crypto';
import { compact, difference, groupBy } from 'es-toolkit';
import type { BodyPicture } from '../convert/cleanPost';
import type { AttachmentRow } from '../db/tables/attachments';

// Sites add these to an address anew on each visit.
const PASSING_PARAMETER =
  /^(_|t|ts|time(stamp)?|dummy|nonce|expires)$|token|session|csrf|signature/i;

/** A file or picture, as a post's page shows it. */
export type AttachmentSource = BodyPicture &
  Pick<AttachmentRow, 'role' | 'name'>;

export interface Match {
  source: AttachmentSource;
  /** The stored row that stands in its place. */
  stored?: AttachmentRow;
  /** It is not the stored one. At first this is told from the address, and then from the bytes. */
  isReplaced: boolean;
  /** Of the bytes that replaced the stored ones. */
  newDigest?: string;
  /** What a look at the site has told of the stored one. */
  checked?: Pick<AttachmentRow, 'checkedAt' | 'validator'>;
}

/** The part of an address that names the file, on whichever host the school is. */
function fileNamedBy(address: string): string {
  const { pathname, searchParams } = new URL(address);
  const kept = [...searchParams].filter(
    ([name]) => !PASSING_PARAMETER.test(name),
  );
  return `${pathname}?${new URLSearchParams(kept)}`;
}

export const identityOf = ({ url, pasted }: AttachmentSource): string =>
  pasted?.digest ?? fileNamedBy(url);

const storedIdentityOf = ({ url, digest }: AttachmentRow): string | null =>
  url ? fileNamedBy(url) : digest;

/** Pairs what a page shows with the stored rows of the same name: by address, and the rest in order. */
export function matchAttachments(
  sources: AttachmentSource[],
  rows: AttachmentRow[],
): Match[] {
  const nameOf = ({ role, name }: AttachmentSource): string =>
    `${role} ${name}`;
  const byAddress = groupBy(
    rows,
    row => `${nameOf(row)} ${storedIdentityOf(row)}`,
  );
  const same = sources.map(source =>
    byAddress[`${nameOf(source)} ${identityOf(source)}`]?.shift(),
  );
  const others = groupBy(difference(rows, compact(same)), nameOf);
  return sources.map((source, index) => {
    const replaced = same[index] ? undefined : others[nameOf(source)]?.shift();
    return {
      source,
      stored: same[index] ?? replaced,
      isReplaced: replaced !== undefined,
    };
  });
}

/** The row that a match is stored as. */
export function rowOf(
  { source, stored, isReplaced, checked }: Match,
  position: number,
): Omit<AttachmentRow, 'noticeId'> {
  const { role, name, url, pasted } = source;
  const place = {
    role,
    position,
    name,
    url,
    host: URL.parse(url)?.hostname ?? '',
  };
  return stored && !isReplaced
    ? { ...stored, ...checked, ...place }
    : {
        ...place,
        id: randomBytes(24).toString('base64url'),
        status: 'pending',
        reason: null,
        digest: pasted?.digest ?? null,
        validator: null,
        size: 0,
        checkedAt: 0,
        failures: 0,
        fetchAt: null,
        wantedBy: null,
        correctionKey: null,
      };
}
