import { Image } from 'expo-image';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';

const THUMBNAIL_COUNT = 7;
const THUMBNAIL_SIDE_PX = 240;

interface FilmstripProps {
  videoUri: string;
  durationMs: number;
}

export const Filmstrip = memo(function Filmstrip({
  videoUri,
  durationMs,
}: FilmstripProps): ReactElement {
  const { video, crashReporter } = useServices();
  const [thumbnailUris, setThumbnailUris] = useState<string[]>([]);

  useEffect(() => {
    const timesMs = Array.from(
      { length: THUMBNAIL_COUNT },
      (_, index) => ((index + 0.5) / THUMBNAIL_COUNT) * durationMs,
    );
    video
      .createThumbnails(videoUri, timesMs, THUMBNAIL_SIDE_PX)
      .then(setThumbnailUris, (error: unknown) =>
        crashReporter.reportError(error, 'create the filmstrip'),
      );
  }, [videoUri, durationMs, video, crashReporter]);

  return (
    <View aria-hidden className="flex-1 flex-row overflow-hidden bg-muted">
      {thumbnailUris.map((uri) => (
        <Image key={uri} source={{ uri }} cachePolicy="none" style={{ flex: 1 }} />
      ))}
    </View>
  );
});
