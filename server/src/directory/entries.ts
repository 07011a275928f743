import { createHash } from 'node:crypto';
import type { SchoolType } from '@notice-board/contract';
import type { Tables } from '../db/database';
import { normalizeHomepage } from './homepage';
import { joinHostAmong, withoutSpaces, type JoinHost } from './hosts';
import { normalizePhone } from './phone';
import { districtOf, regionCodeOf, type Region } from './regions';
import { normalizeSchoolCode } from './schoolCode';
import type { Sheet, SheetRow } from './sheet';

export type Entry = Tables['schools'];

export interface SkippedRow {
  name: string;
  reason: string;
}

/** A row is an entry, or the reason why it is none. */
type RowResult = Entry | string;

const SCHOOL_TYPES = new Map<string, SchoolType>([
  ['초등학교', 'elementary'],
  ['중학교', 'middle'],
  ['고등학교', 'high'],
  ['특수학교', 'special'],
]);
const PUBLIC_KINDERGARTENS = ['공립(병설)', '공립(단설)', '국립'];

function entryOf(
  row: SheetRow,
  region: Region,
  id: string,
  type: SchoolType,
): Entry {
  return {
    id,
    name: row.name,
    type,
    phone: normalizePhone(row.phone, region.areaCode),
    homepageUrl: normalizeHomepage(row.homepage),
    regionCode: region.code,
    address: row.address,
    district: districtOf(row.address),
    hostSchoolId: null,
    listed: 1,
  };
}

function schoolOf(row: SheetRow, region: Region): RowResult {
  const type = SCHOOL_TYPES.get(row.kind);
  if (!type) {
    return `not a kind of school that is read (${row.kind})`;
  }
  if (!row.code || row.code === '0') {
    return 'no school code';
  }
  const id = normalizeSchoolCode(row.code);
  if (!/^[A-Z]?\d{1,20}$/.test(id)) {
    throw new Error(
      `Line ${row.line} has "${row.code}" as its school code. Save that column as text.`,
    );
  }
  return entryOf(row, region, id, type);
}

function kindergartenOf(
  row: SheetRow,
  region: Region,
  joinHost: JoinHost,
): RowResult {
  if (!PUBLIC_KINDERGARTENS.includes(withoutSpaces(row.kind))) {
    return `not a public kindergarten (${row.kind})`;
  }
  // The file has no ids. This one outlives a move within the district.
  const identity = withoutSpaces(
    [region.code, districtOf(row.address), row.name].join('/'),
  );
  const id = `K${createHash('sha256').update(identity).digest('hex').slice(0, 12)}`;
  return joinHost(entryOf(row, region, id, 'kindergarten'));
}

/** One province's entries in a sheet. `schools` are the stored ones, which attached kindergartens belong to. */
export function entriesOf(
  sheet: Sheet,
  region: Region,
  schools: Entry[],
): { entries: Entry[]; skipped: SkippedRow[] } {
  const isSchools = sheet.kind === 'schools';
  const joinHost = joinHostAmong(schools);
  const entries = new Map<string, Entry>();
  const skipped: SkippedRow[] = [];
  for (const row of sheet.rows) {
    const regionCode = isSchools
      ? row.office.toUpperCase()
      : regionCodeOf(row.office, row.address);
    if (regionCode && regionCode !== region.code) {
      continue;
    }
    const skip = (reason: string): number =>
      skipped.push({ name: row.name, reason });
    if (!regionCode || !row.name) {
      skip(regionCode ? 'no name' : 'no known education office');
      continue;
    }
    const result = isSchools
      ? schoolOf(row, region)
      : kindergartenOf(row, region, joinHost);
    if (typeof result === 'string') {
      skip(result);
    } else if (entries.has(result.id)) {
      skip('repeats an earlier row');
    } else {
      entries.set(result.id, result);
    }
  }
  return { entries: [...entries.values()], skipped };
}
