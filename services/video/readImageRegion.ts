import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import { Images } from 'react-native-nitro-image';

import { listResizeSteps, readPixels } from './nativeImages';
import { saveJpeg } from './saveJpeg';
import type { PixelImage, PixelRect, Size } from '../../engine/FrameSource';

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
  return readFilePixels(file).finally(() => file.delete());
}

/** A decoder that rounds its scaled size down returns an image one pixel smaller than asked. */
function clampRegion(region: PixelRect, imageSize: Size): PixelRect {
  const width = Math.min(region.width, imageSize.width);
  const height = Math.min(region.height, imageSize.height);
  const x = Math.min(region.x, imageSize.width - width);
  const y = Math.min(region.y, imageSize.height - height);
  return { x, y, width, height };
}

async function readFilePixels(file: File): Promise<PixelImage> {
  const image = await Images.loadFromFileAsync(file.uri);
  return readPixels(image).finally(() => image.dispose());
}
