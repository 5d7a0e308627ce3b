import {unparse} from 'papaparse';

type CsvCell = string | number | null | undefined;

export type CsvColumn<Row> = {header: string; getCell: (row: Row) => CsvCell};

/** Without it, Excel reads UTF-8 as the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses multi-line text. Numbers are never escaped. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const formatLines = (lines: CsvCell[][]): string =>
  lines.length === 0
    ? ''
    : `${unparse(lines, {escapeFormulae: FORMULA_PREFIX})}\r\n`;

export const formatCsvHeader = <Row>(columns: CsvColumn<Row>[]): string =>
  BYTE_ORDER_MARK + formatLines([columns.map(column => column.header)]);

export const formatCsvRows = <Row>(
  columns: CsvColumn<Row>[],
  rows: Row[],
): string =>
  formatLines(rows.map(row => columns.map(column => column.getCell(row))));
