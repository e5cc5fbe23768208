import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

export async function requestLibraryAccess(): Promise<boolean> {
  // Android's picker needs no permission. Before Android 13 this call would ask for all of storage.
  if (Platform.OS === 'android') return true;
  return (await ImagePicker.requestMediaLibraryPermissionsAsync()).granted;
}

/** Resolves with the URI of a temporary copy, or with null when the user cancels. */
export async function pickVideo(): Promise<string | null> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['videos'],
    // The original keeps its frame rate; a converted copy can have slow motion baked in.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return assets?.[0].uri ?? null;
}
