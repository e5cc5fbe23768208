import { format } from 'date-fns/format';

import { HASH_LABELS, RESULT_LABELS } from './outcomeWording';
import type { DoneKick } from '../../schemas/kick';
import { CHECK_KEYS, type CheckKey } from '../../schemas/terms';
import { CHECK_LABELS, CHECK_UNITS } from '../scoring/checkWording';
import { getCheckResult } from '../scoring/getCheckResult';

type Cell = string | number | null | undefined;
type Column = [heading: string, getCell: (kick: DoneKick) => Cell];

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const UNIT_NAMES = { '%': '% of leg', '°': 'degrees' };

function createCheckColumns(checkKey: CheckKey): Column[] {
  const label = CHECK_LABELS[checkKey];
  return [
    [
      `${label} (${UNIT_NAMES[CHECK_UNITS[checkKey]]})`,
      ({ result }) => getCheckResult(result, checkKey).measured,
    ],
    [`${label} score`, ({ result }) => getCheckResult(result, checkKey).score],
  ];
}

const COLUMNS: Column[] = [
  ['Date and time', ({ createdAt }) => format(createdAt, 'yyyy-MM-dd HH:mm:ss')],
  ['Overall score', ({ result }) => result.overallScore],
  ['Result', ({ outcome }) => outcome && RESULT_LABELS[outcome.result]],
  ['Distance (yd)', ({ outcome }) => outcome?.distanceYd],
  ['Hash', ({ outcome }) => outcome && HASH_LABELS[outcome.hash]],
  ['Foot', ({ measurements }) => measurements?.foot],
  ...CHECK_KEYS.flatMap(createCheckColumns),
  ['Plant width (% of leg)', ({ measurements }) => measurements?.readouts.plantWidthPercent],
  ['First step to contact (ms)', ({ measurements }) => measurements?.readouts.firstStepToContactMs],
  ['Next focus', ({ result }) => result.coaching.nextFocus],
];

function formatCell(cell: Cell): string {
  if (typeof cell === 'number') return String(Math.round(cell * 10) / 10);
  // A spreadsheet runs text that starts with one of these as a formula.
  const text = (cell ?? '').replace(/^(?=\s*[=+\-@])/, "'");
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** RFC 4180, with one row for each kick. Times are in the phone's time zone. */
export function formatKicksCsv(kicks: readonly DoneKick[]): string {
  const rows = [
    COLUMNS.map(([heading]) => heading),
    ...kicks.map((kick) => COLUMNS.map(([, getCell]) => getCell(kick))),
  ];
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}
