import { scoreChecks } from '../../../domain/scoring/scoreChecks';
import { setUpTestServer } from '../../../functions/src/__tests__/testServer';
import { DAY_MS, JOB_RETENTION_MS } from '../../../functions/src/durations';
import { ServerError } from '../../../services/server/ServerError';
import { installEmulatedApp, waitUntil } from '../../__tests__/support/emulatedApp';
import { TODAY } from '../../__tests__/support/testApp';

const server = setUpTestServer();
let app;

beforeEach(async () => {
  app = await installEmulatedApp(server);
});

function loseNextResponse(functionName) {
  const callFunction = app.services.server[functionName];
  jest.spyOn(app.services.server, functionName).mockImplementationOnce(async (...args) => {
    await callFunction(...args);
    throw new ServerError('unreachable', 'The response was lost.');
  });
}

/** Runs `action` when the storage has the clip, before the app learns that it has. */
function interruptNextUpload(action) {
  const putFile = app.putFile.getMockImplementation();
  app.putFile.mockImplementationOnce((upload) => putFile(upload).finally(action));
}

async function expectOneKickCountedAndPaidOnce() {
  await waitUntil(() => app.getActivities().every((activity) => activity === 'failed'));
  expect(app.getErrorCodes()).toEqual([]);
  expect(app.countAnalysesLeft()).toBe(59);
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });
  expect(server.observeKick).toHaveBeenCalledTimes(1);
  expect(await server.listClipIds()).toEqual([]);
}

test('a kick gets the scores of its measurements', async () => {
  const { scores, measurements, answers } = await app.sendKick();

  const checks = scoreChecks(measurements, answers);
  for (const { checkKey, score } of checks) {
    expect(scores.checks).toContainEqual(expect.objectContaining({ checkKey, score }));
  }
  await expectOneKickCountedAndPaidOnce();
});

test.each(['createUpload', 'submitKick', 'getResult'])(
  'after a lost response from %s, the kick waits and then finishes with one upload',
  async (functionName) => {
    loseNextResponse(functionName);
    await app.sendKick();
    expect(app.getActivities()).toEqual(['unreachable']);

    app.advanceClock(0);
    await expectOneKickCountedAndPaidOnce();
    expect(app.putFile).toHaveBeenCalledTimes(1);
  },
);

test('a kick whose result expired is sent again without a tap, as a new analysis', async () => {
  loseNextResponse('getResult');
  await app.sendKick();
  app.advanceClock(JOB_RETENTION_MS);

  await waitUntil(() => app.listUnfinishedKicks().length === 0);
  expect(app.putFile).toHaveBeenCalledTimes(2);
  expect(await server.getCounts()).toEqual({ finished: 2, reserved: 0 });
});

test('a kick past the server’s limit says so until local midnight, and is then sent', async () => {
  await app.sendKick();
  await server.setRemainingCount(0);
  app.services.clock.setNow(new Date(`${TODAY}T23:58`));
  await app.sendKick();
  expect(app.describeKicks()).toEqual(['Daily limit reached.']);

  app.advanceClock(120_000);
  await waitUntil(() => app.listDoneKicks().length === 2);
  expect(await server.getCounts()).toEqual({ finished: 1, reserved: 0 });
});

describe('consent withdrawn during the upload', () => {
  beforeEach(async () => {
    interruptNextUpload(() => app.setConsent(false));
    await app.sendKick();
    await waitUntil(() => app.stores.uploads.getState().progress === null);
  });

  test('leaves no clip, reservation or model call', async () => {
    expect(app.getActivities()).toEqual(['needs_consent']);
    expect(await server.listClipIds()).toEqual([]);
    expect(await server.getCounts()).toEqual({ finished: 0, reserved: 0 });
    expect(server.observeKick).not.toHaveBeenCalled();
  });

  test('and given again finishes the kick', async () => {
    await app.setConsent(true);
    await expectOneKickCountedAndPaidOnce();
  });
});

describe('a kick that waits with its clip uploaded', () => {
  test.each([
    ['consent is withdrawn', () => app.setConsent(false)],
    ['it is deleted', (kickId) => app.deleteKick(kickId)],
  ])('has the clip removed when %s', async (_, stopKick) => {
    const { server: api, mediaStore } = app.services;
    const remove = jest.spyOn(mediaStore, 'remove');
    jest.spyOn(api, 'submitKick').mockRejectedValue(new ServerError('unreachable', 'Timed out.'));
    await stopKick((await app.sendKick()).id);
    await Promise.all(remove.mock.results.map(({ value }) => value));

    expect(await server.listClipIds()).toEqual([]);
  });
});

test('a failed upload frees its reserved analysis', async () => {
  app.putFile.mockResolvedValueOnce({ status: 500 });
  expect(await app.sendKick()).toMatchObject({ errorCode: 'upload_failed' });

  expect(await server.getCounts()).toEqual({ finished: 0, reserved: 0 });
});

test('a kick that waited offline over a renewal is sent without a tap', async () => {
  const { billing, connectivity } = app.services;
  connectivity.setOnline(false);
  await app.sendKick();
  app.advanceClock(32 * DAY_MS);

  // The store answers while the server checks the expired receipt.
  const getEntitlement = billing.getEntitlement.bind(billing);
  const { verifyReceipt } = server.dependencies.purchaseVerifier;
  const verification = new Promise((resolve) => {
    server.dependencies.purchaseVerifier = {
      verifyReceipt: (receipt) => verifyReceipt(receipt).finally(resolve),
    };
  });
  jest.spyOn(billing, 'getEntitlement').mockReturnValue(verification.then(getEntitlement));
  connectivity.setOnline(true);

  await expectOneKickCountedAndPaidOnce();
});
