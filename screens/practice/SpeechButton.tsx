import type { ReactElement } from 'react';

import { IconButton } from '../../components/ui';
import { useAppStore, useServices } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function SpeechButton(): ReactElement {
  const { speaker } = useServices();
  const { isSpeechOn, setSpeechOn } = useAppStore('preferences', (state) => state);
  const toggle = useAsyncAction(async () => {
    await speaker.stopSpeaking();
    await setSpeechOn(!isSpeechOn);
    // Lets the kicker set the volume before walking away.
    if (!isSpeechOn) await speaker.speak('Speech is on.');
  }, 'The setting couldn’t be saved. Try again.');

  return (
    <IconButton
      icon={isSpeechOn ? 'volume-high' : 'volume-mute'}
      label={isSpeechOn ? 'Turn speech off' : 'Turn speech on'}
      onPress={toggle.run}
    />
  );
}
