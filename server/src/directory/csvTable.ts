import chardet from 'chardet';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';

const DELIMITERS = [',', ';', '\t', '|'];
const ENCODING_SAMPLE_BYTES = 32_000;
// chardet takes a few Korean words amid much else for a Western text.
const KOREAN_ENCODING = /^(UTF-|EUC-KR)/;
const MOST_LINES_ABOVE_HEADER = 100;

/** Each column to read, with the headings that it may have. The first marks the header row. */
type Layout = Record<string, string[]>;

export interface TableRow {
  line: number;
  fields: Record<string, string>;
  /** A note or a total under the table has few. */
  filledCells: number;
  /** Set when its cells do not fit the header. */
  fault?: string;
}

interface Header<Kind> {
  kind: Kind;
  delimiter: string;
  headings: string[];
  line: number;
}

const tidy = (cell: string): string =>
  cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const asHeading = (cell: string): string =>
  tidy(cell).replace(/["_ ]/g, '').toLowerCase();

function findHeader<Kind extends string>(
  lines: string[],
  layouts: Record<Kind, Layout>,
): Header<Kind> {
  const marks = (Object.keys(layouts) as Kind[]).map(kind => ({
    kind,
    mark: Object.values(layouts[kind])[0]?.[0] ?? '',
  }));
  for (const [index, line] of lines
    .slice(0, MOST_LINES_ABOVE_HEADER)
    .entries()) {
    for (const delimiter of DELIMITERS) {
      const headings = line.split(delimiter).map(asHeading);
      const found = marks.find(({ mark }) =>
        headings.includes(asHeading(mark)),
      );
      if (found && headings.length > 1) {
        return { kind: found.kind, delimiter, headings, line: index + 1 };
      }
    }
  }
  throw new Error(
    `No header row with ${marks.map(({ mark }) => mark).join(' or ')} was found. Give the file as CSV, not as an Excel workbook.`,
  );
}

function findColumns(
  layout: Layout,
  { headings, line }: Header<string>,
): [field: string, position: number][] {
  return Object.entries(layout).map(([field, names]) => {
    const [position, ...others] = headings.flatMap((heading, index) =>
      names.map(asHeading).includes(heading) ? [index] : [],
    );
    if (position === undefined || others.length > 0) {
      throw new Error(
        `The header on line ${line} has ${others.length > 0 ? 'more than one' : 'no'} column ${names[0]}.`,
      );
    }
    return [field, position];
  });
}

/** Reads a CSV file in one of the layouts, as downloaded or as a spreadsheet saved it. */
export function readTable<Kind extends string>(
  bytes: Buffer,
  layouts: Record<Kind, Layout>,
): { kind: Kind; rows: TableRow[] } {
  const encoding = chardet
    .analyse(bytes.subarray(0, ENCODING_SAMPLE_BYTES))
    .find(({ name }) => KOREAN_ENCODING.test(name));
  const lines = iconv
    .decode(bytes, encoding?.name ?? 'cp949')
    .split(/\r\n|\r|\n/);
  const header = findHeader(lines, layouts);
  const columns = findColumns(layouts[header.kind], header);
  const leastCells = Math.max(...columns.map(([, position]) => position)) + 1;
  const rows: TableRow[] = [];

  // Blanked, not dropped, so that line numbers stay the file's.
  parse(lines.fill('', 0, header.line).join('\n'), {
    delimiter: header.delimiter,
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    // Else a blank line sets the usual length, and the parser builds an error for every row.
    skip_empty_lines: true,
    on_record: (cells, { lines: line }) => {
      const fits =
        cells.length >= leastCells &&
        !cells.slice(header.headings.length).some(Boolean);
      rows.push({
        line,
        fields: Object.fromEntries(
          columns.map(([field, position]) => [
            field,
            tidy(cells[position] ?? ''),
          ]),
        ),
        filledCells: cells.filter(Boolean).length,
        fault: fits
          ? undefined
          : `Line ${line} has ${cells.length} cells under a header of ${header.headings.length}. Is the file cut short, or a cell's quotes missing?`,
      });
      return null;
    },
  });
  return { kind: header.kind, rows };
}
