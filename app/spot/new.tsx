import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SpotForm } from '../../src/components/spot/SpotForm';
import type { Spot } from '../../src/domain/records';
import { BLANK_SECTOR } from '../../src/domain/spots/spotForm';
import { useLogMutation } from '../../src/hooks/log/useLogMutation';
import { createSpot } from '../../src/lib/spots/spotChanges';

export default function NewSpotScreen(): ReactElement {
  const { returnTo, coordinates = '' } = useLocalSearchParams<{
    returnTo?: 'session';
    coordinates?: string;
  }>();
  const createMutation = useLogMutation(createSpot);

  function leaveForm({ id, sectors: [sector] }: Spot): void {
    if (returnTo === 'session') {
      router.dismissTo({
        pathname: '/session/new',
        params: { spotId: id, ...(sector && { sector }) },
      });
    } else {
      router.replace({ pathname: '/spot/[id]', params: { id } });
    }
  }

  return (
    <SpotForm
      mode="new"
      defaultValues={{ name: '', coordinates, sectors: [BLANK_SECTOR] }}
      saveMutation={createMutation}
      onSaved={leaveForm}
    />
  );
}
