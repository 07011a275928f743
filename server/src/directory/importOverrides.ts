import { chunk, xorBy } from 'es-toolkit';
import type { Db } from '../db/database';
import type { OverrideRow } from '../db/tables/directory';
import { readTable, type TableRow } from './csvTable';
import type { Entry } from './entries';
import { normalizeHomepage } from './homepage';
import { changeDirectory } from './overrides';
import { normalizePhone } from './phone';
import { regionOf } from './regions';
import { normalizeSchoolCode } from './schoolCode';

const LAYOUT = { schoolId: ['schoolId'], field: ['field'], value: ['value'] };
const MOST_LABEL_LENGTH = 50;
const ROWS_PER_INSERT = 500;

type Override = Omit<OverrideRow, 'replaced'>;

interface Field {
  /** Gives '' for a value that will not do. */
  read(value: string, school: Entry): string;
  needs: string;
}

const ADDRESS: Field = { read: normalizeHomepage, needs: 'a web address' };
const FIELDS: Record<Override['field'], Field> = {
  homepage: ADDRESS,
  phone: {
    read: (value, school) =>
      normalizePhone(value, regionOf(school.regionCode).areaCode),
    needs: 'a number that can be dialled',
  },
  schoolNotice: ADDRESS,
  homeLetter: ADDRESS,
  classNoticeLabel: {
    // A file saved in a Western encoding has lost its Hangul.
    read: value =>
      value.length > MOST_LABEL_LENGTH || /\ufffd|\?\?/.test(value)
        ? ''
        : value,
    needs: `a board’s name of up to ${MOST_LABEL_LENGTH} characters`,
  },
};
const FIELD_NAMES = Object.keys(FIELDS) as Override['field'][];

/** The row's override, or what is wrong with it. */
function overrideOf(
  { line, fields, fault }: TableRow,
  school: Entry | undefined,
): Override | string {
  const field = FIELD_NAMES.find(
    name => name.toLowerCase() === fields.field?.toLowerCase(),
  );
  if (fault) {
    return fault;
  }
  if (!school) {
    return `Line ${line}: no imported school has the id "${fields.schoolId}".`;
  }
  if (!field) {
    return `Line ${line}: "${fields.field}" is not one of ${FIELD_NAMES.join(', ')}.`;
  }
  const value = FIELDS[field].read(fields.value ?? '', school);
  return value
    ? { schoolId: school.id, field, value }
    : `Line ${line}: "${fields.value}" is not ${FIELDS[field].needs}.`;
}

function overridesIn(rows: TableRow[], schools: Entry[]): Override[] {
  const byCode = new Map(
    schools.map(school => [school.id.toUpperCase(), school]),
  );
  const overrides = new Map<string, [Override, line: number]>();
  const faults: string[] = [];
  for (const row of rows) {
    const school = byCode.get(normalizeSchoolCode(row.fields.schoolId ?? ''));
    if (row.filledCells <= 1 && !school) {
      continue;
    }
    const override = overrideOf(row, school);
    if (typeof override === 'string') {
      faults.push(override);
      continue;
    }
    const key = `${override.field} of ${override.schoolId}`;
    const [earlier, line] = overrides.get(key) ?? [override];
    if (earlier.value !== override.value) {
      faults.push(`Line ${row.line}: line ${line} gives another ${key}.`);
    }
    overrides.set(key, [override, row.line]);
  }
  if (faults.length > 0) {
    throw new Error(
      `Nothing was changed. Mend these rows:\n${faults.join('\n')}`,
    );
  }
  return [...overrides.values()].map(([override]) => override);
}

/** Replaces all overrides with the file's. */
export function importOverrides(
  db: Db,
  file: Buffer,
): Promise<{ count: number; changedSchoolIds: string[] }> {
  const { rows } = readTable(file, { overrides: LAYOUT });
  return changeDirectory(db, async trx => {
    const schools = await trx.selectFrom('schools').selectAll().execute();
    const overrides = overridesIn(rows, schools);
    const earlier = await trx.deleteFrom('overrides').returningAll().execute();
    for (const part of chunk(overrides, ROWS_PER_INSERT)) {
      await trx
        .insertInto('overrides')
        .values(part.map(override => ({ ...override, replaced: '' })))
        .execute();
    }
    const changed = new Set(
      xorBy(earlier, overrides, ({ schoolId, field, value }) =>
        [schoolId, field, value].join(),
      ).map(override => override.schoolId),
    );
    return {
      count: overrides.length,
      changedSchoolIds: schools
        .filter(
          ({ id, hostSchoolId }) =>
            changed.has(id) || changed.has(hostSchoolId ?? ''),
        )
        .map(school => school.id),
    };
  });
}
