import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccountContext } from './useAccount';

/** The data is null if this device does not hold the photo's file. */
export function usePhotoUri(photoId: string): UseQueryResult<string | null> {
  const { photoStore } = useAccountContext();
  return useQuery({ queryKey: ['photo', photoId], queryFn: () => photoStore.findUri(photoId) });
}
