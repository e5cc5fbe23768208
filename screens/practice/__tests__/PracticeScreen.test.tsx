import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { pressButton, selectOption } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';

const AGREE_LABEL = 'Parent or guardian: agree and start';
let services;

async function openPractice(scenario = {}) {
  await renderApp({ user: 'subscriber', hasConsent: true, ...scenario }, services);
  await pressButton('Start practice');
}

async function startPractice(scenario = {}) {
  await openPractice(scenario);
  await pressButton('Start');
  await pressButton(AGREE_LABEL);
}

async function strikeKick() {
  services.engine.liveKicks.push({
    contactMs: 800,
    range: { startMs: 0, endMs: 2000 },
    isLikely: true,
  });
  await act(() => services.liveCamera.advanceTime(2400));
}

async function setAppState(status) {
  AppState.currentState = status;
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)),
  );
}

beforeEach(() => {
  services = createTestServices();
});

test('the first practice asks for its own consent', async () => {
  await openPractice();
  await pressButton('Start');
  expect(screen.getByText(/every kick in view is sent by itself/)).toBeVisible();
});

test('declining consent records nothing', async () => {
  await openPractice();
  await pressButton('Start');
  await pressButton('Not now');
  expect(services.liveCamera.recordingCount).toBe(0);
});

test('the second practice starts without a question', async () => {
  await startPractice();
  await pressButton('End practice');
  await pressButton('Start practice');
  await pressButton('Start');
  expect(screen.getByRole('button', { name: 'End practice' })).toBeVisible();
});

test('set-up shows which way to tilt the phone', async () => {
  await openPractice();
  expect(screen.getByText('Level')).toBeVisible();
  act(() => services.gravity.setAngle(4));
  expect(screen.getByText('Tilt 4° left')).toBeVisible();
});

test('set-up asks for the spot of the next kicks', async () => {
  await openPractice();
  await pressButton(/Change distance and hash$/);
  expect(screen.getByRole('heading', { name: 'Where are you kicking from?' })).toBeVisible();
});

test('a kick is shown without a touch', async () => {
  await startPractice();
  await strikeKick();
  expect(screen.getByText('Kick 1')).toBeVisible();
  expect(screen.getByText('1 kick saved')).toBeVisible();
});

test('the scoreboard suggests stopping at the safe count', async () => {
  const attempts = Array(24).fill({
    createdAt: '2027-01-07T09:00',
    outcome: { result: 'good', distanceYd: 20, hash: 'middle' },
  });
  await startPractice({ now: '2027-01-07T16:00', answers: { level: 'youth' }, attempts });
  await strikeKick();
  expect(screen.getByText('Time to stop')).toBeVisible();
});

test.each(['End practice', 'Back'])('%s opens the summary', async (name) => {
  await startPractice();
  await strikeKick();
  await pressButton(name);
  expect(await screen.findByRole('heading', { name: 'Practice summary' })).toBeVisible();
});

test('the background pauses the practice until the app returns', async () => {
  await startPractice();
  await setAppState('background');
  expect(screen.getByText('Uprights was in the background')).toBeVisible();
  await setAppState('active');
  await strikeKick();
  expect(screen.getByText('1 kick saved')).toBeVisible();
});

test('Resume goes on once there is space', async () => {
  const getFreeByteCount = jest
    .spyOn(services.fileStore, 'getFreeByteCount')
    .mockResolvedValue(1e8);
  await startPractice();
  expect(screen.getByText('The phone is almost full')).toBeVisible();
  getFreeByteCount.mockRestore();
  await pressButton('Resume');
  expect(services.liveCamera.recordingCount).toBe(1);
});

test('a refused camera leads to Settings', async () => {
  services.liveCamera.isPermitted = false;
  await openPractice();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('with the screen toward the kicker, the front camera films', async () => {
  const cameraView = jest.spyOn(services.liveCamera, 'View');
  await openPractice();
  await selectOption('Screen faces me');
  expect(cameraView.mock.lastCall[0].facing).toBe('front');
});

test.each([
  ['Back camera', 'Aim higher'],
  ['Screen faces me', 'Aim lower'],
])('with "%s" and the screen tilted up, the level says "%s"', async (option, expected) => {
  services.gravity.setAngle(0, -30);
  await openPractice();
  await selectOption(option);
  expect(screen.getByText(expected)).toBeVisible();
});
