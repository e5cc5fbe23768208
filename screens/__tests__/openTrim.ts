import * as ImagePicker from 'expo-image-picker';

import { pressButton } from '../../dev/testing/pressControl';

/** Goes from Home to Trim with a picked video. The test file must mock expo-image-picker. */
export async function openTrim({ fileStore }) {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: fileStore.createTemporaryFile() }] });
  await pressButton('New kick');
  await pressButton('Upload');
}
