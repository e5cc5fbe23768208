import type { Image, PixelFormat } from 'react-native-nitro-image';

import type { ChannelOrder, PixelImage, Size } from '../../engine/FrameSource';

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

/** Android resizes bilinearly, which skips pixels when one step shrinks by more than half. */
export function listResizeSteps(inputSize: Size, { width, height }: Size): Size[] {
  const doubledSize = { width: width * 2, height: height * 2 };
  const isOneStep = inputSize.width <= doubledSize.width && inputSize.height <= doubledSize.height;
  return [...(isOneStep ? [] : listResizeSteps(inputSize, doubledSize)), { width, height }];
}

export async function readPixels(image: Image): Promise<PixelImage> {
  const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync();
  const channelOrder = CHANNEL_ORDERS[pixelFormat];
  if (!channelOrder) throw new Error(`Expected four bytes a pixel, got format ${pixelFormat}.`);
  return { pixels: new Uint8Array(buffer), width, height, channelOrder };
}
