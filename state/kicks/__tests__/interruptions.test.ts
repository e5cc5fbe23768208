import fc from 'fast-check';

import { FAULT_TYPES } from './support/FaultInjector';
import { COMMAND_TYPES, RANGES_PER_RECORDING, Simulation } from './support/Simulation';
import { GOOD_OUTCOME, TODAY } from './support/testApp';
import { getAnalysesCount } from '../../../domain/progress/kickSummary';
import { buildIndex } from '../../../repositories/kicks/buildIndex';

const RUN_COUNT = Number(process.env.INTERRUPTION_RUN_COUNT ?? 100);

function expectNothingStuck({ app }) {
  expect(app.getKicks().unfinishedKicks).toEqual([]);
}

function expectNothingLost(simulation) {
  const { kicksById, recordings } = simulation.app.getKicks();
  const seenKicks = [...simulation.seenKicksById.values()];
  const isAccountedFor = ({ id }) => id in kicksById || simulation.deletableKickIds.has(id);

  expect(seenKicks.filter((kick) => kick.measurements && !isAccountedFor(kick))).toEqual([]);
  for (const recordingId of simulation.recordingIds) {
    if (recordings.some(({ id }) => id === recordingId)) continue;
    const kicks = seenKicks.filter((kick) => kick.recordingId === recordingId);
    const trimStartsMs = new Set(kicks.filter(isAccountedFor).map((kick) => kick.trimStartMs));
    expect(trimStartsMs.size).toBe(RANGES_PER_RECORDING);
  }
  for (const kick of Object.values(kicksById)) {
    expect(simulation.deletedKickIds).not.toContain(kick.id);
    if (simulation.kickIdsWithOutcome.has(kick.id)) expect(kick.outcome).toEqual(GOOD_OUTCOME);
  }
}

async function expectEachKickCountedOnce({ app, services, doneKickIds, seenKicksById }) {
  const { summary, kicksById, historyKickIds } = app.getKicks();
  const { root } = await buildIndex(services.fileStore, null);
  const { scoredKickIds } = services.server;
  const trims = Object.values(kicksById).map((kick) => `${kick.recordingId} ${kick.trimStartMs}`);
  const todayKickIds = [...doneKickIds].filter((id) => seenKicksById.get(id).localDate === TODAY);

  expect(summary).toEqual({ ...root.summary, usageDays: summary.usageDays });
  expect([...historyKickIds].sort()).toEqual(Object.keys(kicksById).sort());
  expect(getAnalysesCount(summary, TODAY)).toBe(todayKickIds.length);
  expect(scoredKickIds).toEqual([...new Set(scoredKickIds)]);
  expect(trims).toEqual([...new Set(trims)]);
}

async function expectWholeKicksAndNoOrphanFile({ app, services }) {
  const { kicksById, recordings, loadAnalysis } = app.getKicks();
  const expectedPaths = recordings.map(({ videoPath }) => videoPath);
  for (const { id, videoPath, thumbnailPath } of Object.values(kicksById)) {
    expectedPaths.push(`kicks/${id}/kick.json`, `kicks/${id}/pose.json`, thumbnailPath);
    if (videoPath) expectedPaths.push(videoPath);
    expect(await loadAnalysis(id)).not.toBeNull();
  }
  // Until it is imported, a file belongs to the camera's cache, which the system clears.
  await services.fileStore.removePath('temporary');
  const paths = [...services.fileStore.files.keys()];
  const isIndexPage = (path) => /^kickIndex\/[\d-]+\.json$/.test(path);
  expect(paths.filter((path) => !isIndexPage(path)).sort()).toEqual(expectedPaths.sort());
}

/** Resolves with the number of faults that were reached. */
async function runAndVerify(commands) {
  const simulation = await Simulation.start();
  for (const command of commands) await simulation.runCommand(command);
  await simulation.recover();
  expectNothingStuck(simulation);
  await expectEachKickCountedOnce(simulation);

  await simulation.runCommand({ type: 'restart' });
  expectNothingStuck(simulation);
  expectNothingLost(simulation);
  await expectEachKickCountedOnce(simulation);
  await expectWholeKicksAndNoOrphanFile(simulation);
  simulation.app.stop();
  return simulation.faultCount;
}

describe.each(['analyse', 'set_outcome', 'delete', 'remove_videos', 'delete_all'])('%s', (type) => {
  test.each(FAULT_TYPES)('survives %s at every step', async (faultType) => {
    let stepIndex = 0;
    while (await runAndVerify([{ type, fault: { type: faultType, stepIndex } }])) stepIndex += 1;
    expect(stepIndex).toBeGreaterThan(3);
  });
});

test('a crash while deleting everything leaves no kick without its recording', async () => {
  const faultCount = await runAndVerify([
    { type: 'analyse', fault: { type: 'crash_before', stepIndex: 5 } },
    { type: 'delete_all', fault: { type: 'crash_before', stepIndex: 1 } },
  ]);
  expect(faultCount).toBe(2);
});

test('random sequences of actions, double taps and faults lose nothing', async () => {
  const fault = fc.record({
    type: fc.constantFrom(...FAULT_TYPES),
    stepIndex: fc.oneof(fc.nat(8), fc.nat(75)),
  });
  const command = fc.record({
    type: fc.oneof(fc.constant('analyse'), fc.constantFrom(...COMMAND_TYPES)),
    fault: fc.option(fault),
    isDoubleTap: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(command, { maxLength: 8 }), async (commands) => {
    // A run that reaches no fault does not count towards `numRuns`.
    fc.pre((await runAndVerify(commands)) > 0);
  });
  await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
}, 600_000);
