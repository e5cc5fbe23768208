import { useState, type ReactElement } from 'react';

import { DeleteKickerButton } from './DeleteKickerButton';
import { NameField } from './NameField';
import { Button, Screen } from '../../components/ui';
import { findNameError } from '../../domain/kickers/kickerNames';
import { useAppStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useKicker } from '../../hooks/useKicker';
import type { ScreenProps } from '../../navigation/routes';

export function EditKickerScreen({ navigation, route }: ScreenProps<'EditKicker'>): ReactElement {
  const { kickers, renameKicker } = useAppStore('kickers', (state) => state);
  // Held in state, because the screen renders again after the kicker's deletion.
  const [kicker] = useState(useKicker(route.params.kickerId));
  const [name, setName] = useState(kicker.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const otherNames = kickers.filter(({ id }) => id !== kicker.id).map((other) => other.name);
  const error = findNameError(name, otherNames);

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (error) return;
    await renameKicker(kicker.id, name);
    navigation.goBack();
  }, 'The name couldn’t be saved. Free up some space and try again.');

  return (
    <Screen
      title="Edit kicker"
      onBack={navigation.goBack}
      footer={<Button label="Save" icon="checkmark" isBusy={save.isRunning} onPress={save.run} />}
    >
      <NameField
        label="Name"
        value={name}
        error={hasSubmitted ? error : null}
        onChangeText={setName}
        onSubmitEditing={save.run}
      />
      {otherNames.length > 0 && (
        <DeleteKickerButton kicker={kicker} onDeleted={navigation.goBack} />
      )}
    </Screen>
  );
}
