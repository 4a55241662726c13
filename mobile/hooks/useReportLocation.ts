import type { Position } from '@rugiada/contract';
import { useMutation } from '@tanstack/react-query';

import { useProfile } from '@/contexts/ProfileContext';
import { useServices } from '@/contexts/ServicesContext';
import { type PositionResult, requestRoundedPosition } from '@/services/location.service';

export const POSITION_SOURCES = ['farm', 'current'] as const;

type PositionSource = (typeof POSITION_SOURCES)[number];

export interface ReportLocation {
  /** Returns to `farm` when the current position is denied or unavailable. */
  source: PositionSource;
  position: Position;
  isLocating: boolean;
  /** The outcome of the last request for the current position. */
  result: PositionResult | undefined;
  selectSource: (source: PositionSource) => void;
}

export function useReportLocation(): ReportLocation {
  const { location } = useServices();
  const profile = useProfile();
  const request = useMutation({ mutationFn: () => requestRoundedPosition(location) });
  const currentPosition = request.data?.status === 'found' ? request.data.position : null;
  return {
    source: request.isPending || currentPosition ? 'current' : 'farm',
    position: currentPosition ?? profile,
    isLocating: request.isPending,
    result: request.data,
    selectSource: source => (source === 'current' ? request.mutate() : request.reset()),
  };
}
