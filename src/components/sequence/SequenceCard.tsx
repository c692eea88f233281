import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LeadingIcon, SectionCard } from '@/components/eventSheet/SheetSection';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { getAftershockTrend, MAX_TREND_DURATION_MS } from '@/domain/impact/aftershocks';
import { SOURCES, type QuakeEvent } from '@/domain/quakeEvent';
import {
  countEventsInRole,
  getSequenceRole,
  isMainshockProvisional,
} from '@/domain/sequences/sequence';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useAppStore } from '@/hooks/useAppContext';
import { useCoverage } from '@/hooks/useCoverage';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useProAccess } from '@/hooks/useProAccess';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { SequenceChart } from './SequenceChart';
import type { SequenceView } from './useSequence';

interface SequenceCardProps extends SequenceView {
  event: QuakeEvent;
}

/** The trend of the sequence, or else the role of `event` in it, above its chart. */
export function SequenceCard({
  sequence,
  pendingLoad,
  magnitudeLimit,
  event,
}: SequenceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeviceTime, formatMagnitude } = useFormatters();
  const nowUtc = useNowUtc();
  const coverage = useCoverage({
    fromUtc: Math.max(sequence.mainshock.timeUtc, nowUtc - MAX_TREND_DURATION_MS),
    toUtc: nowUtc,
    sources: SOURCES,
    minMagnitude: sequence.events[sequence.events.length - 1].magnitude,
  });
  // Missing reports would read as a change in activity.
  const isComplete = coverage.status === 'complete' && coverage.completeFromMagnitude === null;
  const isOngoing = nowUtc - sequence.mainshock.timeUtc <= sequence.aftershockWindowMs;
  const trend = useMemo(
    () => isComplete && isOngoing && getAftershockTrend(sequence, nowUtc),
    [isComplete, isOngoing, sequence, nowUtc],
  );

  function getRoleText(): string {
    const role = getSequenceRole(sequence, event);
    // An earlier mainshock cannot make an aftershock anything else.
    if (pendingLoad && role !== 'aftershock') {
      return t('sequence.role.unknown');
    }
    const isProvisional = role === 'mainshock' && isMainshockProvisional(sequence, nowUtc);
    return t(`sequence.role.${isProvisional ? 'provisionalMainshock' : role}`);
  }

  const roleText = getRoleText();
  const foreshockCount = countEventsInRole(sequence, 'foreshock');
  const largestAftershock = sequence.events.find(
    member => getSequenceRole(sequence, member) === 'aftershock',
  );
  return (
    <SectionCard style={styles.card}>
      <AppText role="heading" variant="row">
        {trend
          ? t(`sequence.trend.${trend.period}.${trend.direction}`, {
              recentCount: trend.recentCount,
              previousCount: trend.previousCount,
            })
          : roleText}
      </AppText>
      {trend && <Caption>{roleText}</Caption>}
      {!pendingLoad && (
        <Caption>
          {joinDetails(
            foreshockCount > 0 && t('sequence.foreshockCount', { count: foreshockCount }),
            largestAftershock &&
              t('sequence.largestAftershock', {
                magnitude: formatMagnitude(largestAftershock.magnitude),
              }),
          )}
        </Caption>
      )}
      <SequenceChart sequence={sequence} selectedEvent={event} />
      {magnitudeLimit && (
        <Caption>
          {t(
            sequence.events.some(({ timeUtc }) => timeUtc >= magnitudeLimit.beforeUtc)
              ? 'sequence.limitedBefore'
              : 'sequence.limited',
            {
              magnitude: magnitudeLimit.minMagnitude,
              date: formatDeviceTime(magnitudeLimit.beforeUtc, 'date'),
            },
          )}
        </Caption>
      )}
    </SectionCard>
  );
}

interface SequenceActionsProps extends SequenceCardProps {
  onMainshockPress: (mainshock: QuakeEvent) => void;
}

export function SequenceActions({
  sequence,
  pendingLoad,
  event,
  onMainshockPress,
}: SequenceActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMagnitude, formatTimeAgo } = useFormatters();
  const { isPro, runWithPro } = useProAccess();
  const nowUtc = useNowUtc();
  const setMode = useAppStore('globe', state => state.setMode);
  const hasGlobe = useHasGlobe();

  const { mainshock } = sequence;

  function startReplay(): void {
    navigation.navigate('Globe', undefined, { pop: true });
    setMode({ kind: 'playback', sequence });
  }

  return (
    <>
      {event.id !== mainshock.id && !pendingLoad && (
        <Row
          leading={<LeadingIcon name="target" />}
          title={t('sequence.mainshockLink', { magnitude: formatMagnitude(mainshock.magnitude) })}
          value={formatTimeAgo(mainshock.timeUtc, nowUtc)}
          onPress={() => onMainshockPress(mainshock)}
        />
      )}
      {hasGlobe && (
        <Row
          leading={<LeadingIcon name="play-circle" />}
          title={t('sequence.replay')}
          isLocked={!isPro}
          onPress={() => runWithPro('sequenceReplay', startReplay)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.md },
});
