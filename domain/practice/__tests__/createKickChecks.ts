const VERDICTS = { L: 'low', H: 'high', '.': 'within', '?': 'unclear' };

/** Each character is one kick's verdict. A plant fault scores worse than a finish fault. */
export function createKickChecks(plant, finish = '.'.repeat(plant.length)) {
  return [...plant].map((_, index) => [
    { checkKey: 'follow_through_height', verdict: VERDICTS[finish[index]], score: 60 },
    { checkKey: 'plant_depth', verdict: VERDICTS[plant[index]], score: 40 },
  ]);
}
