import * as Speech from 'expo-speech';

import { enableFieldAudio } from './enableFieldAudio';
import type { Speaker } from './Speaker';

export const deviceSpeaker: Speaker = {
  async speak(text) {
    // expo-speech sets no audio category of its own.
    await enableFieldAudio();
    // The text is English whatever the phone's language. Android would not parse a region.
    Speech.speak(text, { language: 'en' });
  },
  stopSpeaking: () => Speech.stop(),
};
