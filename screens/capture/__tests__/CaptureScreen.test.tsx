import { screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { pressButton } from '../../../dev/testing/pressControl';
import { renderApp } from '../../../dev/testing/renderApp';
import { ClipRefusedError } from '../../../domain/clips/clipRefusal';
import { openTrim } from '../../__tests__/openTrim';

jest.mock('expo-image-picker');

async function denyCamera() {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false });
  await renderApp({ user: 'subscriber' });
  await pressButton('New kick');
  await pressButton('Record');
}

test('a denied camera is explained, and Upload stays available', async () => {
  await denyCamera();
  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeEnabled();
});

test('the explanation links to Settings', async () => {
  await denyCamera();
  await pressButton('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a denied photo library is explained on iOS, and no obstacle on Android', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  const { fileStore } = await renderApp({ user: 'subscriber' });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: fileStore.createTemporaryFile() }],
  });
  await pressButton('New kick');
  await pressButton('Upload');
  expect(
    screen.getByText(Platform.OS === 'ios' ? 'Photo library access is off' : 'Trim'),
  ).toBeVisible();
});

test('a video over 60 s is refused with the cause', async () => {
  const services = await renderApp({ user: 'subscriber' });
  services.video.error = new ClipRefusedError('too_long');
  await openTrim(services);
  expect(screen.getByText(/longer than 60 seconds/)).toBeVisible();
});

test.each([
  ['open before the first kick', [], 1],
  ['closed after it', [{ createdAt: '2027-01-06T09:00' }], 0],
])('the filming guide is %s', async (_, kicks, expectedCount) => {
  await renderApp({ user: 'subscriber', kicks });
  await pressButton('New kick');
  expect(screen.queryAllByText(/^Put the phone behind the ball/)).toHaveLength(expectedCount);
});

test('with 59 kicks done and one waiting, the notice names the waiting kick and not the limit', async () => {
  const now = '2027-03-10T18:00';
  const kicks = [...Array(59).fill({ createdAt: now }), { createdAt: now, status: 'uploading' }];
  await renderApp({ user: 'subscriber', now, kicks, isOnline: false });
  await pressButton('New kick');
  expect(screen.getByText('Waiting kicks will use the rest of today’s analyses')).toBeVisible();
});
