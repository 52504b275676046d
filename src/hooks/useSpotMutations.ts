import type { UseMutationResult } from '@tanstack/react-query';

import type { Spot } from '../domain/records';
import type { SpotInput } from '../domain/spotForm';
import { addSector, createSpot, deleteSpot, updateSpot } from '../lib/spots/spotChanges';
import { useLogMutation } from './useLogMutation';

export function useAddSector(): UseMutationResult<string, Error, { spotId: string; name: string }> {
  return useLogMutation(addSector);
}

export function useCreateSpot(): UseMutationResult<Spot, Error, SpotInput> {
  return useLogMutation(createSpot);
}

export function useUpdateSpot(spotId: string): UseMutationResult<Spot, Error, SpotInput> {
  return useLogMutation((context, input: SpotInput) => updateSpot(context, spotId, input));
}

export function useDeleteSpot(): UseMutationResult<void, Error, string> {
  return useLogMutation(deleteSpot);
}
