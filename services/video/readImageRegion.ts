import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import { Images } from 'react-native-nitro-image';
import type { PixelFormat } from 'react-native-nitro-image';

import { saveJpeg } from './saveJpeg';
import type { ChannelOrder, PixelImage, PixelRect, Size } from '../../engine/FrameSource';

const CHANNEL_ORDERS: Partial<Record<PixelFormat, ChannelOrder>> = {
  RGBA: 'RGBA',
  RGBX: 'RGBA',
  BGRA: 'BGRA',
  BGRX: 'BGRA',
  ARGB: 'ARGB',
  XRGB: 'ARGB',
  ABGR: 'ABGR',
  XBGR: 'ABGR',
};

/**
 * Expo's images expose no pixels, and Nitro's load only from files. So the region passes through a
 * JPEG file, after it has been cropped and scaled down and is quick to encode.
 */
export async function readImageRegion(
  image: VideoThumbnail,
  region: PixelRect,
  outputSize: Size,
): Promise<PixelImage> {
  const { x, y, width, height } = clampRegion(region, image);
  const context = ImageManipulator.manipulate(image);
  context.crop({ originX: x, originY: y, width, height });
  listResizeSteps({ width, height }, outputSize).forEach((size) => context.resize(size));
  const file = new File(await saveJpeg(context, 1));
  return readPixels(file).finally(() => file.delete());
}

/** A decoder that rounds its scaled size down returns an image one pixel smaller than asked. */
function clampRegion(region: PixelRect, imageSize: Size): PixelRect {
  const width = Math.min(region.width, imageSize.width);
  const height = Math.min(region.height, imageSize.height);
  const x = Math.min(region.x, imageSize.width - width);
  const y = Math.min(region.y, imageSize.height - height);
  return { x, y, width, height };
}

/** Android resizes bilinearly, which skips pixels when one step shrinks by more than half. */
function listResizeSteps(inputSize: Size, { width, height }: Size): Size[] {
  const doubledSize = { width: width * 2, height: height * 2 };
  const isOneStep = inputSize.width <= doubledSize.width && inputSize.height <= doubledSize.height;
  return [...(isOneStep ? [] : listResizeSteps(inputSize, doubledSize)), { width, height }];
}

async function readPixels(file: File): Promise<PixelImage> {
  const image = await Images.loadFromFileAsync(file.uri);
  const { buffer, width, height, pixelFormat } = await image
    .toRawPixelDataAsync()
    .finally(() => image.dispose());
  const channelOrder = CHANNEL_ORDERS[pixelFormat];
  if (!channelOrder) throw new Error(`Expected four bytes a pixel, got format ${pixelFormat}.`);
  return { pixels: new Uint8Array(buffer), width, height, channelOrder };
}
