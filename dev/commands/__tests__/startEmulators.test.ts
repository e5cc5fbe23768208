import { startHttpServer } from '../../functions/startHttpServer';
import { startEmulators } from '../startEmulators';

let otherServer;

beforeEach(async () => {
  otherServer = await startHttpServer(() => {});
});

afterEach(async () => {
  jest.restoreAllMocks();
  await otherServer.stop();
});

function startOnOccupiedPort() {
  return startEmulators({ host: '127.0.0.1', metroPort: otherServer.port - 1 });
}

test('names a port that is in use', async () => {
  await expect(startOnOccupiedPort()).rejects.toThrow(`listen on 127.0.0.1:${otherServer.port}`);
});

test('names the setting that a coach model’s URL lacks', async () => {
  jest.replaceProperty(process, 'env', { COACH_MODEL_URL: otherServer.url });
  await expect(startOnOccupiedPort()).rejects.toThrow('COACH_MODEL_NAME');
});
