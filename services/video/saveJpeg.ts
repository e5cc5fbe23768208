import { SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulatorContext } from 'expo-image-manipulator';

/** Resolves with the file's URI, and releases `context`. `quality` is from 0 to 1. */
export async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<string> {
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: quality })
    .finally(() => image.release());
  return uri;
}
