import type { Image } from 'react-native-nitro-image';

import type { DecodedFrame, Size } from '../../engine/FrameSource';
import { listResizeSteps, readPixels } from '../video/nativeImages';

/** Takes over the upright `source`. */
export function createDecodedFrame(source: Image): DecodedFrame {
  return {
    async readRegion(region, outputSize) {
      const { x, y, width, height } = region;
      const stepImages: Image[] = [];
      const getImage = (): Image => stepImages.at(-1) ?? source;
      // For an unchanged size Android returns the same bitmap, which `dispose` would then recycle.
      const changesSize = (size: Size): boolean =>
        size.width !== getImage().width || size.height !== getImage().height;
      try {
        if (changesSize(region))
          stepImages.push(await source.cropAsync(x, y, x + width, y + height));
        for (const size of listResizeSteps(region, outputSize)) {
          if (changesSize(size))
            stepImages.push(await getImage().resizeAsync(size.width, size.height));
        }
        return await readPixels(getImage());
      } finally {
        stepImages.forEach((image) => image.dispose());
      }
    },
    release: () => source.dispose(),
  };
}
