import type { ReactElement } from 'react';

import { applyFoot } from '../../domain/flight/kickFlight';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { OTHER_FOOT, type Foot } from '../../schemas/terms';
import { Button, Text } from '../ui';

export function FootQuestion({ observedFoot }: { observedFoot: Foot }): ReactElement {
  return (
    <>
      <Text>
        This video shows a {observedFoot}-footed kick, but your answers say that you kick with your{' '}
        {OTHER_FOOT[observedFoot]}.
      </Text>
      <Text variant="caption" color="secondary">
        A selfie camera mirrors the picture. If neither answer fits, the wrong leg was tracked:
        close this and refilm from straight behind. To switch feet for good, edit your answers in
        Settings.
      </Text>
    </>
  );
}

interface FootAnswersProps {
  observedFoot: Foot;
  kickIds: string[];
}

export function FootAnswers({ observedFoot, kickIds }: FootAnswersProps): ReactElement {
  const updateKick = useAppStore('kicks', (state) => state.updateKick);
  const confirm = useAsyncAction(async (foot: Foot) => {
    for (const kickId of kickIds) await updateKick(kickId, (row) => applyFoot(row, foot));
  }, 'Your answer couldn’t be saved. Try again.');
  const profileFoot = OTHER_FOOT[observedFoot];

  return (
    <>
      <Button label={`My ${observedFoot} foot`} onPress={() => confirm.run(observedFoot)} />
      <Button
        variant="outlined"
        label={`My ${profileFoot} foot: the video is mirrored`}
        onPress={() => confirm.run(profileFoot)}
      />
    </>
  );
}
