import { HASH_LABELS, RESULT_LABELS } from './outcomeWording';
import type { DoneKick } from '../../schemas/kick';
import { CHECK_KEYS, type CheckKey } from '../../schemas/terms';
import { CHECK_LABELS, CHECK_UNITS } from '../scoring/checkWording';
import { getCheckResult } from '../scoring/getCheckResult';

type CsvKick = DoneKick & { nextFocus: string | undefined; kickerName: string };
type Cell = string | number | null | undefined;
type Column = [heading: string, getCell: (kick: CsvKick) => Cell];

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A spreadsheet would read a name such as "007", "May 5" or "True" as another type. */
const NON_TEXT_NAME_START =
  /^(?=[^a-z]*\d|(jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)[a-z]*\W*\d|(true|false)$)/i;
const UNIT_NAMES = { '%': '% of leg', '°': 'degrees' };

function createCheckColumns(checkKey: CheckKey): Column[] {
  const label = CHECK_LABELS[checkKey];
  return [
    [
      `${label} (${UNIT_NAMES[CHECK_UNITS[checkKey]]})`,
      ({ scores }) => getCheckResult(scores, checkKey).measured,
    ],
    [`${label} score`, ({ scores }) => getCheckResult(scores, checkKey).score],
  ];
}

const COLUMNS: Column[] = [
  ['Date and time', ({ localDate, localTime }) => `${localDate} ${localTime}`],
  ['Overall score', ({ scores }) => scores.overallScore],
  ['Result', ({ outcome }) => outcome && RESULT_LABELS[outcome]],
  ['Distance (yd)', ({ spot }) => spot?.distanceYd],
  ['Hash', ({ spot }) => spot && HASH_LABELS[spot.hash]],
  ['Foot', ({ foot }) => foot],
  ...CHECK_KEYS.flatMap(createCheckColumns),
  ['Plant width (% of leg)', ({ measurements }) => measurements.readouts.plantWidthPercent],
  ['First step to contact (ms)', ({ measurements }) => measurements.readouts.firstStepToContactMs],
  ['Next focus', ({ nextFocus }) => nextFocus],
  ['Kicker', ({ kickerName }) => kickerName.replace(NON_TEXT_NAME_START, "'")],
];

function formatCell(cell: Cell): string {
  if (typeof cell === 'number') return String(Math.round(cell * 10) / 10);
  // A spreadsheet runs text that starts with one of these as a formula.
  const text = (cell ?? '').replace(/^(?=\s*[=+\-@])/, "'");
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** RFC 4180. */
function formatLine(cells: Cell[]): string {
  return `${cells.map(formatCell).join(',')}\r\n`;
}

export const CSV_HEADER = BYTE_ORDER_MARK + formatLine(COLUMNS.map(([heading]) => heading));

/** The time is the local time at which the kick was filmed. */
export function formatCsvRow(kick: CsvKick): string {
  return formatLine(COLUMNS.map(([, getCell]) => getCell(kick)));
}
