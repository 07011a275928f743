import { readTable } from './csvTable';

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

/** Reads either official file. */
export function readSheet(bytes: Buffer): Sheet {
  const { kind, rows } = readTable(bytes, COLUMNS);
  const filled = rows.filter(row => row.filledCells > 2);
  const fault = filled.find(row => row.fault)?.fault;
  if (fault) {
    throw new Error(fault);
  }
  return {
    kind,
    rows: filled.map(({ fields, line }) => ({ ...fields, line }) as SheetRow),
  };
}
