import { useCallback } from 'react';

import { ARCHIVE_PARTS } from '@/domain/archive/archiveParts';
import { findLocalHistory } from '@/domain/archive/localHistory';
import type { Circle } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useArchiveResult, type ArchiveResult } from '@/hooks/useArchive';

export const HISTORY_MIN_MAGNITUDE = ARCHIVE_PARTS.century.minMagnitude;

/** The M6+ earthquakes since 1900 inside a circle, strongest first. The download is worldwide. */
export function useLocalHistory({
  center: { latitude, longitude },
  radiusKm,
}: Circle): ArchiveResult<QuakeEvent[]> {
  return useArchiveResult(
    'century',
    useCallback(
      events => findLocalHistory(events, { center: { latitude, longitude }, radiusKm }),
      [latitude, longitude, radiusKm],
    ),
    { includesEmsc: true },
  );
}
