import type { UseQueryResult } from '@tanstack/react-query';
import { getSettings } from '../../db/tables/settings';
import type { Settings } from '../../domain/records';
import { useLogQuery } from '../log/useLogQuery';

export function useSettings(): UseQueryResult<Settings> {
  return useLogQuery(['settings'], ({ database }) => getSettings(database));
}
