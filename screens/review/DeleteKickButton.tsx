import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DeleteKickSheet } from '../../components/DeleteKickSheet';
import { Button } from '../../components/ui';

export function DeleteKickButton({ kickId }: { kickId: string }): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      <DeleteKickSheet
        kickId={kickId}
        isVisible={isConfirming}
        onConfirm={navigation.goBack}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
