import chardet from 'chardet';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

/** The columns that we read, each with the headings that it has had. */
const COLUMNS = {
  schools: {
    name: ['학교명'],
    office: ['시도교육청코드'],
    code: ['행정표준코드', '표준학교코드'],
    kind: ['학교종류명'],
    address: ['도로명주소'],
    phone: ['전화번호'],
    homepage: ['홈페이지주소'],
  },
  kindergartens: {
    name: ['유치원명'],
    office: ['교육청명'],
    kind: ['설립유형'],
    address: ['주소'],
    phone: ['전화번호'],
    homepage: ['홈페이지'],
  },
};

export type SheetKind = keyof typeof COLUMNS;
export type SheetRow = Record<keyof typeof COLUMNS.kindergartens, string> & {
  code?: string;
  line: number;
};

export interface Sheet {
  kind: SheetKind;
  rows: SheetRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const ENCODING_SAMPLE_BYTES = 32_000;
const MOST_LINES_ABOVE_HEADER = 100;

const tidy = (cell: string): string =>
  cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

interface Header {
  kind: SheetKind;
  delimiter: string;
  headings: string[];
  line: number;
}

function findHeader(lines: string[]): Header {
  for (const [index, line] of lines
    .slice(0, MOST_LINES_ABOVE_HEADER)
    .entries()) {
    for (const delimiter of DELIMITERS) {
      const headings = line
        .split(delimiter)
        .map(cell => tidy(cell).replace(/[" ]/g, ''));
      const kind = (['schools', 'kindergartens'] as const).find(candidate =>
        COLUMNS[candidate].name.some(heading => headings.includes(heading)),
      );
      if (kind && headings.length > 1) {
        return { kind, delimiter, headings, line: index + 1 };
      }
    }
  }
  throw new Error(
    'No header row with 학교명 or 유치원명 was found. Give the official file as CSV, not as an Excel workbook.',
  );
}

function findColumns({
  kind,
  headings,
  line,
}: Header): [field: string, position: number][] {
  return Object.entries(COLUMNS[kind]).map(([field, names]) => {
    const [position, ...others] = headings.flatMap((heading, index) =>
      names.includes(heading) ? [index] : [],
    );
    if (position === undefined || others.length > 0) {
      throw new Error(
        `The header on line ${line} has ${others.length > 0 ? 'more than one' : 'no'} column ${names[0]}.`,
      );
    }
    return [field, position];
  });
}

/** Reads either official file, as downloaded or as a spreadsheet saved it again. */
export function readSheet(bytes: Buffer): Sheet {
  const lines = iconv
    .decode(
      bytes,
      chardet.detect(bytes.subarray(0, ENCODING_SAMPLE_BYTES)) ?? 'utf-8',
    )
    .split(/\r\n|\r|\n/);
  const header = findHeader(lines);
  const columns = findColumns(header);
  const leastCells = Math.max(...columns.map(([, position]) => position)) + 1;
  const rows: SheetRow[] = [];

  // Blanked, not dropped, so that line numbers stay the file's.
  parse(lines.fill('', 0, header.line).join('\n'), {
    delimiter: header.delimiter,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    on_record: (cells, { lines: line }) => {
      // An empty row, or a note or a total under the table.
      if (cells.filter(Boolean).length <= 2) {
        return null;
      }
      if (
        cells.length < leastCells ||
        cells.slice(header.headings.length).some(Boolean)
      ) {
        throw new Error(
          `Line ${line} has ${cells.length} cells under a header of ${header.headings.length}. Is the file cut short, or a cell's quotes missing?`,
        );
      }
      const fields = columns.map(([field, position]) => [
        field,
        tidy(cells[position] ?? ''),
      ]);
      rows.push({ ...Object.fromEntries(fields), line });
      return null;
    },
  });
  return { kind: header.kind, rows };
}
