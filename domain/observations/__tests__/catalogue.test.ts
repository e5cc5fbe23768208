import { KICK_STYLES, LEVELS } from '../../../schemas/terms';
import { getDrill, isDrillSuitable } from '../../drills/library';
import { OBSERVATION_CATALOGUE } from '../catalogue';

test('ids are unique', () => {
  const ids = OBSERVATION_CATALOGUE.map(({ id }) => id);
  expect(ids).toEqual([...new Set(ids)]);
});

test.each(KICK_STYLES)('%s has 20 or more entries, of both kinds', (style) => {
  const entries = OBSERVATION_CATALOGUE.filter(({ drillIds }) => drillIds[style]);
  expect(entries.length).toBeGreaterThanOrEqual(20);
  expect(new Set(entries.map(({ kind }) => kind))).toEqual(new Set(['fault', 'strength']));
});

test.each(LEVELS)('every drill suits its style at level %s', (level) => {
  const unsuitableDrills = OBSERVATION_CATALOGUE.flatMap(({ drillIds }) =>
    Object.entries(drillIds),
  ).filter(([style, drillId]) => !isDrillSuitable(getDrill(drillId), { level, style }));
  expect(unsuitableDrills).toEqual([]);
});
