import fc from 'fast-check';

import { FAULT_TYPES } from './support/FaultInjector';
import { COMMAND_TYPES, RANGES_PER_RECORDING, Simulation } from './support/Simulation';
import { TODAY } from './support/testApp';
import { getKickPath, readPoseFile, readResultFile } from '../../repositories/kickFiles';

const RUN_COUNT = Number(process.env.INTERRUPTION_RUN_COUNT ?? 100);

function expectNoUnfinishedKicks({ app }) {
  expect(app.listUnfinishedKicks()).toEqual([]);
}

function expectNoLostKicks({ app, ...simulation }) {
  const trackedKicks = [...simulation.seenKicksById.values()].filter((kick) => kick.measurements);
  const isAccountedFor = ({ id }) => app.getKick(id) || simulation.deletableKickIds.has(id);
  expect(trackedKicks.filter((kick) => !isAccountedFor(kick))).toEqual([]);

  for (const recordingId of simulation.recordingIds) {
    if (app.listRecordings().some(({ id }) => id === recordingId)) continue;
    const kicks = trackedKicks.filter((kick) => kick.recordingId === recordingId);
    expect(new Set(kicks.map((kick) => kick.trimStartMs)).size).toBe(RANGES_PER_RECORDING);
  }
  for (const kick of app.listKicks()) {
    expect(simulation.deletedKickIds).not.toContain(kick.id);
    if (simulation.kickIdsWithOutcome.has(kick.id)) expect(kick.outcome).toBe('good');
  }
}

function expectEachKickCountedOnce({ app, services, doneKickIds, seenKicksById }) {
  const { scoredKickIds } = services.server;
  const trims = app.listKicks().map((kick) => `${kick.recordingId} ${kick.trimStartMs}`);
  const todayKickIds = [...doneKickIds].filter((id) => seenKicksById.get(id).localDate === TODAY);

  expect(app.countAnalysesLeft()).toBe(60 - todayKickIds.length);
  expect(scoredKickIds).toEqual([...new Set(scoredKickIds)]);
  expect(trims).toEqual([...new Set(trims)]);
}

async function expectWholeKicksAndNoOrphanFile({ app, services: { fileStore } }) {
  const expectedPaths = app.listRecordings().map(({ videoPath }) => videoPath);
  for (const { id, localDate } of app.listKicks()) {
    expectedPaths.push(...['pose', 'result', 'thumbnail'].map((file) => getKickPath(id, file)));
    // The simulation can ask for the removal of any video before today.
    const videoPath = getKickPath(id, 'video');
    if (localDate === TODAY || fileStore.files.has(videoPath)) expectedPaths.push(videoPath);
    await expect(readPoseFile(fileStore, id)).resolves.toHaveProperty('frames');
    await expect(readResultFile(fileStore, id)).resolves.toHaveProperty('coaching');
  }
  // Until it is imported, a file belongs to the camera's cache, which the system clears.
  await fileStore.removePath('temporary');
  expect([...fileStore.files.keys()].sort()).toEqual(expectedPaths.sort());
}

/** Resolves with the number of faults that were reached. */
async function runAndVerify(commands) {
  const simulation = await Simulation.start();
  for (const command of commands) await simulation.runCommand(command);
  await simulation.recover();
  expectNoUnfinishedKicks(simulation);
  expectEachKickCountedOnce(simulation);

  await simulation.runCommand({ type: 'restart' });
  expectNoUnfinishedKicks(simulation);
  expectNoLostKicks(simulation);
  expectEachKickCountedOnce(simulation);
  await expectWholeKicksAndNoOrphanFile(simulation);
  simulation.app.stop();
  return simulation.faultCount;
}

describe.each(['analyze', 'set_outcome', 'delete', 'remove_videos', 'delete_all'])('%s', (type) => {
  test.each(FAULT_TYPES)('survives %s at every step', async (faultType) => {
    let stepIndex = 0;
    while (await runAndVerify([{ type, fault: { type: faultType, stepIndex } }])) stepIndex += 1;
    expect(stepIndex).toBeGreaterThan(0);
  });
});

test('a crash while deleting everything leaves no kick without its recording', async () => {
  const faultCount = await runAndVerify([
    { type: 'analyze', fault: { type: 'crash_before', stepIndex: 5 } },
    { type: 'delete_all', fault: { type: 'crash_before', stepIndex: 1 } },
  ]);
  expect(faultCount).toBe(2);
});

test('random sequences of actions, double taps and faults lose nothing', async () => {
  const fault = fc.record({
    type: fc.constantFrom(...FAULT_TYPES),
    stepIndex: fc.oneof(fc.nat(8), fc.nat(50)),
  });
  const command = fc.record({
    type: fc.oneof(fc.constant('analyze'), fc.constantFrom(...COMMAND_TYPES)),
    fault: fc.option(fault),
    isDoubleTap: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(command, { maxLength: 8 }), async (commands) => {
    // A run that reaches no fault does not count towards `numRuns`.
    fc.pre((await runAndVerify(commands)) > 0);
  });
  await fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
}, 600_000);
