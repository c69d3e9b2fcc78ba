import { useQuery } from '@tanstack/react-query';
import type { Draw } from '@domain/schemas/entry';
import { apiQuery } from '@/services/apiQueries';
import { checkDraw } from '@/services/drawCheck';
import { useApiQuery } from './useApiQuery';

export const useDraw = (roundId: string) =>
  useApiQuery({ ...apiQuery('/rounds/{id}/draw', { params: { id: roundId } }), refetchOnMount: 'always' });

/** Undefined until it is known, and where the seed did not decide the draw. */
export const useDrawCheck = (draw: Draw, applicationNumber: number | null): boolean | undefined =>
  useQuery({
    queryKey: ['drawCheck', draw.seedHash, draw.seed, applicationNumber],
    queryFn: () => checkDraw(draw, applicationNumber),
    enabled: draw.seed !== null && !draw.isOrganisersList,
    networkMode: 'always',
  }).data;
