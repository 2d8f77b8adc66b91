import { DAY_ZERO } from './sheet';

export type ExportCell = string | number | null;

export interface Column {
  title: string;
  /** `text` also keeps what is typed in later as text. A `date` takes `YYYY-MM-DD`. */
  kind: 'text' | 'number' | 'date';
  /** In characters. */
  width?: number;
}

export interface ExportSheet {
  name: string;
  columns: readonly Column[];
  /** All at hand, or batch after batch as they are read. */
  rows: Iterable<ExportCell[]> | AsyncIterable<Iterable<ExportCell[]>>;
}

// Not from the rules, whose time zones would double the memory of the thread that writes.
const DAY = 86_400_000;
const ZERO = Date.parse(DAY_ZERO);

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** Positions in `cellXfs` below. */
const STYLE = { number: 0, text: 1, date: 2, title: 3 };
const STYLES = `<styleSheet xmlns="${MAIN}">
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="1" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>
</cellXfs>
</styleSheet>`;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
};

/** Needs no escaping, and has no space at either end. */
const PLAIN_TEXT = /^(?! )[a-zA-Z\d .:,-]*(?<! )$/;

/** XML forbids control characters. The format spells them `_x0001_`, so that spelling needs escaping too. */
function escaped(text: string): string {
  return text.replace(
    /[&<>"\uFFFE\uFFFF]|[^\P{Cc}\t\n]|_(?=x[\dA-Fa-f]{4}_)/gu,
    sign =>
      ENTITIES[sign] ??
      `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function columnName(index: number): string {
  const before = index < 26 ? '' : columnName(Math.floor(index / 26) - 1);
  return before + String.fromCharCode(65 + (index % 26));
}

/** A cell after its address. Text goes in as an inline string, which no program reads as a formula. */
function cellContent(value: string | number, style: number): string {
  if (typeof value === 'number')
    return `${style ? `" s="${style}` : ''}"><v>${value}</v></c>`;
  if (style === STYLE.date)
    return cellContent((Date.parse(value) - ZERO) / DAY, style);
  const text = PLAIN_TEXT.test(value)
    ? `<t>${value}</t>`
    : `<t xml:space="preserve">${escaped(value)}</t>`;
  return `" s="${style}" t="inlineStr"><is>${text}</is></c>`;
}

/**
 * Writes a sheet's rows one after another. A row is the pieces between the mentions of its
 * number, and most of a large month's millions of pieces are the same as in the row above.
 */
function rowWriter(
  styles: readonly number[],
  firstLine: number,
): (cells: readonly ExportCell[]) => string {
  const starts = [
    ...styles.map((_, index) => `<c r="${columnName(index)}`),
    '</row>',
  ];
  const above = styles.map(style => ({
    style,
    value: null as ExportCell,
    next: 0,
    piece: '',
  }));
  let line = firstLine;
  return cells => {
    const filledFrom = (index: number): number => {
      while (index < styles.length && (cells[index] ?? null) === null) index++;
      return index;
    };
    const pieces = ['<row r="', `">${starts[filledFrom(0)]}`];
    above.forEach((last, index) => {
      const value = cells[index] ?? null;
      if (value === null) return;
      const next = filledFrom(index + 1);
      if (value !== last.value || next !== last.next) {
        last.value = value;
        last.next = next;
        last.piece = cellContent(value, last.style) + starts[next];
      }
      pieces.push(last.piece);
    });
    return pieces.join(String(line++));
  };
}

/** For the rows under the titles. */
export function bodyWriter(
  columns: readonly Column[],
): (cells: readonly ExportCell[]) => string {
  return rowWriter(
    columns.map(({ kind }) => STYLE[kind]),
    2,
  );
}

/** Everything up to the end of the title row, which stays in view. */
export function sheetStart(columns: readonly Column[]): string {
  const widths = columns.map(
    ({ title, kind, width = Math.max(12, title.length + 3) }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${STYLE[kind]}" customWidth="1"/>`,
  );
  const titleRow = rowWriter(
    columns.map(() => STYLE.title),
    1,
  );
  return `${PROLOGUE}<worksheet xmlns="${MAIN}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols>
<sheetData>${titleRow(columns.map(({ title }) => title))}`;
}

export const SHEET_END = '</sheetData></worksheet>';

function relationships(targets: [type: string, path: string][]): string {
  const links = targets.map(
    ([type, path], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return `${PROLOGUE}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

/** Every file of a workbook but its sheets, by path. */
export function workbookParts(
  sheets: readonly Pick<ExportSheet, 'name'>[],
): Record<string, string> {
  const parts: [type: string, path: string][] = [
    ...sheets.map((_, index): [string, string] => [
      'worksheet',
      `worksheets/sheet${index + 1}.xml`,
    ]),
    ['styles', 'styles.xml'],
    ['sharedStrings', 'sharedStrings.xml'],
  ];
  const types = [['sheet.main', 'workbook.xml'], ...parts].map(
    ([type, path]) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const tabs = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `${PROLOGUE}<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `${PROLOGUE}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/styles.xml': PROLOGUE + STYLES,
    'xl/sharedStrings.xml': `${PROLOGUE}<sst xmlns="${MAIN}"/>`,
  };
}
