import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Coordinates } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import { findPosition, requestPosition } from '../../lib/spots/position';
import { useServices } from '../../services/ServicesContext';
import { SYSTEM_QUERY_KEY } from '../log/queryClient';

const POSITION_QUERY_KEY = [SYSTEM_QUERY_KEY, 'position'];

/** `data` is null if the permission was refused. `isError` means that there was no position fix. */
export type PositionRequest = UseMutationResult<Coordinates | null, Error, void>;

/** Never prompts. Returns null without the location permission, and until there is a fix. */
export function usePosition(): Coordinates | null {
  const { locator } = useServices();
  const { data: position = null } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => findPosition(locator),
    staleTime: MINUTE_MS,
  });
  return position;
}

/** Prompts for the location permission if needed, and updates `usePosition`. */
export function usePositionRequest(): PositionRequest {
  const { locator } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestPosition(locator),
    onSuccess: (position) => queryClient.setQueryData(POSITION_QUERY_KEY, position),
  });
}
