// expo-video, expo-image-manipulator and react-native-nitro-image, with the rounding, limits and
// pixel orders of their Swift and Kotlin source. An image is a function from a position to a
// colour; a video frame's colour is [x, y, frame index].
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

const LOAD_DELAY_MS = 5;
const isIos = Platform.OS === 'ios';
const savedImages = new Map();

export const nativeState = {
  /** The test sets `frameRate`, `durationSeconds`, `width`, `height` and `fault`. */
  video: null,
  /** Native objects that have not been released. */
  liveObjects: new Set(),
  /** The factor by which each resize shrank its image. */
  shrinkFactors: [],
};

function trackObject(object) {
  nativeState.liveObjects.add(object);
  return Object.assign(object, { release: () => nativeState.liveObjects.delete(object) });
}

function generateThumbnail(timeSeconds, { maxWidth, maxHeight }) {
  const { frameRate, durationSeconds, width, height, fault } = nativeState.video;
  if (fault === 'load' || fault === 'decode' || AppState.currentState !== 'active')
    throw new Error('Cannot decode');
  // iOS: the frame displayed at that time, or a key frame past the end. Android: the nearest frame.
  const displayedIndex = timeSeconds < durationSeconds ? timeSeconds * frameRate - 1e-9 : 0;
  const nearestIndex = Math.min(timeSeconds * frameRate + 0.5, durationSeconds * frameRate - 1);
  const frameIndex = Math.floor(isIos ? displayedIndex : nearestIndex);
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return trackObject({
    width: Math.floor(width * scale),
    height: Math.floor(height * scale),
    getColor: (x, y) => [x, y, frameIndex],
  });
}

export function createVideoPlayer() {
  const player = trackObject({
    status: isIos ? 'readyToPlay' : 'loading',
    duration: 0,
    async generateThumbnailsAsync(times, options) {
      if (isIos && player.duration === 0) return [];
      return times.map((timeSeconds) => generateThumbnail(timeSeconds, options));
    },
  });
  const { fault, durationSeconds } = nativeState.video;
  // Android's player takes a hardware decoder of its own, also when it never plays.
  const isFailing = fault === 'load' || (fault === 'decoder_limit' && !isIos);
  const loadedState = isFailing
    ? { status: 'error' }
    : { status: 'readyToPlay', duration: durationSeconds };
  setTimeout(() => Object.assign(player, loadedState), LOAD_DELAY_MS);
  return player;
}

function cropImage(image, { originX, originY, width, height }) {
  if (originX + width > image.width || originY + height > image.height) {
    throw new Error('x + width must be <= bitmap.width()');
  }
  return { width, height, getColor: (x, y) => image.getColor(originX + x, originY + y) };
}

function resizeImage(image, { width, height }) {
  const [xFactor, yFactor] = [image.width / width, image.height / height];
  nativeState.shrinkFactors.push(xFactor, yFactor);
  return { width, height, getColor: (x, y) => image.getColor(x * xFactor, y * yFactor) };
}

async function saveImage(image) {
  const file = new File(new Directory(Paths.cache, 'ImageManipulator'), `${savedImages.size}.jpg`);
  file.create({ intermediates: true });
  savedImages.set(file.uri, image);
  return { uri: file.uri };
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate(source) {
    let image = source;
    return trackObject({
      crop: (rect) => (image = cropImage(image, rect)),
      resize: (size) => (image = resizeImage(image, size)),
      renderAsync: async () => trackObject({ saveAsync: () => saveImage(image) }),
    });
  },
};

export const getSavedImage = (uri) => savedImages.get(uri);

async function readRawPixels({ width, height, getColor }) {
  const pixels = Array.from({ length: width * height }, (_, index) => {
    const [red, green, blue] = getColor(index % width, Math.floor(index / width));
    return isIos ? [blue, green, red, 255] : [red, green, blue, 255];
  });
  const { buffer } = Uint8Array.from(pixels.flat());
  return { buffer, width, height, pixelFormat: isIos ? 'BGRA' : 'RGBA' };
}

export const Images = {
  async loadFromFileAsync(uri) {
    if (!new File(uri).exists) throw new Error('Failed to load Image from file!');
    const { release } = trackObject({});
    return { toRawPixelDataAsync: () => readRawPixels(getSavedImage(uri)), dispose: release };
  },
};
