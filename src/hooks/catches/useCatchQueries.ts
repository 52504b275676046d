import type { UseQueryResult } from '@tanstack/react-query';
import { findBestOtherWeight } from '../../db/catches/bestWeight';
import { listCatchDrafts } from '../../db/catches/catchDrafts';
import { findCastAtTime } from '../../db/tables/casts';
import type { CatchDraft, CatchFormTarget } from '../../domain/catches/catchForm';
import type { Cast } from '../../domain/records';
import { findCatchFormSource, type CatchFormSource } from '../../lib/catches/catchFormSource';
import { findCatchDetail, type CatchDetail } from '../../lib/catches/findCatchDetail';
import { useLogQuery } from '../log/useLogQuery';

export function useCatchDetail(catchId: string): UseQueryResult<CatchDetail | null> {
  return useLogQuery(['catchDetail', catchId], (context) => findCatchDetail(context, catchId));
}

export function useCatchFormSource(
  target: CatchFormTarget,
): UseQueryResult<CatchFormSource | null> {
  return useLogQuery(['catchFormSource', target], (context) =>
    findCatchFormSource(context, target),
  );
}

export function useCatchDrafts(): UseQueryResult<CatchDraft[]> {
  return useLogQuery(['catchDrafts'], ({ database }) => listCatchDrafts(database));
}

export function useBestOtherWeight(
  catchId: string,
  species: string,
): UseQueryResult<number | null> {
  return useLogQuery(['bestOtherWeight', catchId, species], ({ database }) =>
    findBestOtherWeight(database, { id: catchId, species }),
  );
}

export function useCastAtTime(rodId: string, at: number): UseQueryResult<Cast | null> {
  return useLogQuery(
    ['castAtTime', rodId, at],
    ({ database }) => findCastAtTime(database, rodId, at),
    { shouldKeepPreviousData: true },
  );
}
