import { createTestKick } from '../../../dev/testing/seedKicks';
import { CSV_HEADER, formatCsvRow } from '../kickCsv';

function formatRow({ nextFocus = 'Stay tall', kickerName = '', outcome = undefined } = {}) {
  const spec = {
    createdAt: '2027-01-07T16:05:09',
    measured: { plant_depth: -4.26 },
    overallScore: 74,
    outcome,
  };
  const csv =
    CSV_HEADER + formatCsvRow({ ...createTestKick(spec, 'kick').kick, nextFocus, kickerName });
  const [header, row] = csv.split('\r\n');
  return { header, row };
}

test('starts with a byte order mark', () => {
  expect(CSV_HEADER).toMatch(/^\uFEFFDate and time,/);
});

test('puts each value under its heading, with local time and plain numbers', () => {
  const { header, row } = formatRow({
    outcome: { result: 'wide_left', distanceYd: 42, hash: 'right' },
  });
  const cells = row.split(',');
  const entries = header
    .slice(1)
    .split(',')
    .map((heading, index) => [heading, cells[index]]);

  expect(Object.fromEntries(entries)).toMatchObject({
    'Date and time': '2027-01-07 16:05:09',
    'Overall score': '74',
    Result: 'Wide left',
    'Distance (yd)': '42',
    Hash: 'Right hash',
    'Plant depth (% of leg)': '-4.3',
    'Next focus': 'Stay tall',
  });
});

test('leaves the cells of an unrecorded outcome empty', () => {
  expect(formatRow().row).toContain(',74,,,,right,');
});

test.each([
  ['Plant, then "snap"', ',"Plant, then ""snap"""'],
  ['One\nTwo', ',"One\nTwo"'],
  ['=1+1', ",'=1+1"],
  ['- Lean less', ",'- Lean less"],
  ['@sam', ",'@sam"],
  ['007', ",'007"],
  ['May 5', ",'May 5"],
  ['True', ",'True"],
  ['Kicker 2', ',Kicker 2'],
  ['Zoë 李 🏈', ',Zoë 李 🏈'],
])('keeps %j as the text of one cell', (kickerName, expectedEnd) => {
  expect(formatRow({ kickerName }).row.slice(-expectedEnd.length)).toBe(expectedEnd);
});
