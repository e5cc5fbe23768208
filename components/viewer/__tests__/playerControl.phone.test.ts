import { Platform } from 'react-native';

import { seekPlayer } from '../playerControl';

/** ExoPlayer truncates the position to milliseconds and rounds up to a frame; AVPlayer rounds down. */
function findDisplayedIndex(timestampsMs, currentTime) {
  return Platform.OS === 'android'
    ? timestampsMs.findIndex((timeMs) => timeMs >= Math.trunc(currentTime * 1000))
    : timestampsMs.findLastIndex((timeMs) => timeMs <= currentTime * 1000);
}

test.each([24, 29.97, 60, 240])(
  'a seek shows exactly the requested frame at %d fps',
  (frameRate) => {
    const timestampsMs = Array.from({ length: 240 }, (_, index) => (index * 1000) / frameRate);
    const displayedIndexes = timestampsMs.map((timeMs) => {
      const player = { currentTime: 0 };
      seekPlayer(player, Math.round(timeMs));
      return findDisplayedIndex(timestampsMs, player.currentTime);
    });
    expect(displayedIndexes).toEqual([...timestampsMs.keys()]);
  },
);
