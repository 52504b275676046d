import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeToEvents, type AccountEventName } from '../../lib/account/accountEvents';
import { loadPhotoFile, type PhotoFile } from '../../lib/photos/loadPhotoFile';
import { useAccountContext } from '../account/useAccount';

export type PhotoFileState = PhotoFile | { status: 'loading' | 'failed' };

const RETRY_EVENT_NAMES: AccountEventName[] = [
  'recordsPulled',
  'reconnected',
  'foregrounded',
  'syncRequested',
];

/** Downloads the photo if this device lacks it, and keeps trying while the caller is mounted. */
export function usePhotoFile(photoId: string): PhotoFileState {
  const context = useAccountContext();
  const {
    data: photoFile,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: ({ signal }) => loadPhotoFile(context, photoId, signal),
    staleTime: ({ state }) => (state.data?.status === 'available' ? Infinity : 0),
  });

  const isAvailable = photoFile?.status === 'available';
  useEffect(() => {
    if (isAvailable) return;
    return subscribeToEvents(context.events, RETRY_EVENT_NAMES, () => {
      void refetch({ cancelRefetch: false });
    });
  }, [context.events, isAvailable, refetch]);

  if (isError) return { status: 'failed' };
  return photoFile ?? { status: 'loading' };
}
