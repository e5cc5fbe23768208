import { createFlightAnalysis, SIMULATED_MAKE } from '../../../dev/testing/createFlightAnalysis';
import { drawField, FRAME_SIZE, getFieldLevel } from '../../../engine/camera/__tests__/drawField';
import { installApp, waitUntilIdle } from '../../__tests__/support/testApp';
import { saveKickSpot, saveTappedUprights } from '../flightEdits';

const { uprights: UPRIGHTS } = SIMULATED_MAKE.track;
const MOVED_BACK = { getLevel: (x, y) => getFieldLevel(1.1 * x, 1.1 * y) };

/** The first kick shows `drawField()`, and every later one `drawField(laterView)`. */
async function analyzeKickWithoutUprights(laterView = {}) {
  const app = await installApp();
  const { services, stores } = app;
  services.engine.analysis = createFlightAnalysis({ hasUprights: false });
  const { kickId } = await app.analyzeKick();
  services.video.openFrameSource = async (uri) => ({
    frameSize: FRAME_SIZE,
    timestampsMs: [0],
    decodeFrame: async () => drawField(uri.includes(kickId) ? {} : laterView),
    close() {},
  });
  const context = { services, ...stores };
  const tapUprights = () => saveTappedUprights(context, kickId, UPRIGHTS).then(waitUntilIdle);
  return { app, context, kickId, tapUprights };
}

test('tapped uprights give a result that survives a restart', async () => {
  const { app, kickId, tapUprights } = await analyzeKickWithoutUprights();
  expect(app.getKick(kickId).outcome).toBeNull();
  await tapUprights();
  expect((await app.restart()).getKick(kickId)).toMatchObject({
    outcome: 'good',
    outcomeSource: 'detected',
  });
});

test('a later kick from a phone that has not moved needs no taps', async () => {
  const { app, tapUprights } = await analyzeKickWithoutUprights();
  await tapUprights();
  const { kickId } = await app.analyzeKick();
  expect(app.getKick(kickId).outcome).toBe('good');
});

test('taps also reach the kicks that were tracked before them', async () => {
  const { app, tapUprights } = await analyzeKickWithoutUprights();
  const { kickId } = await app.analyzeKick();
  await tapUprights();
  expect(app.getKick(kickId).outcome).toBe('good');
});

test('the uprights follow a nudge of the phone', async () => {
  const { app, tapUprights } = await analyzeKickWithoutUprights({ shift: { x: 20, y: 0 } });
  await tapUprights();
  const { kickId } = await app.analyzeKick();
  expect(app.getKick(kickId).tappedUprights.left.x).toBeCloseTo(
    UPRIGHTS.left.x + 20 / FRAME_SIZE.width,
    2,
  );
});

test('a phone that has moved gets no uprights', async () => {
  const { app, tapUprights } = await analyzeKickWithoutUprights(MOVED_BACK);
  await tapUprights();
  const { kickId } = await app.analyzeKick();
  expect(app.getKick(kickId)).toMatchObject({ status: 'done', outcome: null });
});

test('the user’s distance refits the flight', async () => {
  const { app, context, kickId, tapUprights } = await analyzeKickWithoutUprights();
  await tapUprights();
  const { speedMps } = app.getKick(kickId).measurements.flight;
  await saveKickSpot(context, kickId, { distanceYd: 23, hash: 'left' });
  const { flight } = app.getKick(kickId).measurements;
  expect(flight.distanceYd).toBe(23);
  expect(flight.speedMps).toBeGreaterThan(speedMps);
});
