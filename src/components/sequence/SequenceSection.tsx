import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { EventMatch } from '@/domain/event/eventLookup';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { findSequence, groupNearbySequences } from '@/domain/sequences/sequence';
import { useTimeSlicedResult } from '@/hooks/useTimeSlicedResult';

import { SequenceCard } from './SequenceCard';

interface SequenceSectionProps extends EventMatch {
  /** Grouping runs only while this is true. */
  isSheetAtRest: boolean;
  onMainshockPress: (mainshock: QuakeEvent) => void;
}

export function SequenceSection({
  event,
  loadedEvents,
  isSheetAtRest,
  onMainshockPress,
}: SequenceSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const sequences = useTimeSlicedResult(
    useCallback(() => groupNearbySequences(loadedEvents, event), [loadedEvents, event]),
    { isPaused: !isSheetAtRest },
  );
  const sequence = useMemo(() => sequences && findSequence(sequences, event), [sequences, event]);

  if (!sequences || event.kind !== 'earthquake') {
    return null;
  }
  return (
    <Section footnote={t(sequence ? 'sequence.footnote' : 'sequence.isolated')}>
      {sequence && (
        <SequenceCard sequence={sequence} event={event} onMainshockPress={onMainshockPress} />
      )}
    </Section>
  );
}
