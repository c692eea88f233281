import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { QuakeEvent } from '@/domain/quakeEvent';
import {
  countEventsInRole,
  getSequenceRole,
  trimEarlyForeshocks,
  type Sequence,
} from '@/domain/sequences/sequence';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { useProAccess } from '@/hooks/useProAccess';
import { joinDetails } from '@/i18n/textFormat';
import { radii, spacing } from '@/theme/tokens';

import { SequenceChart } from './SequenceChart';

interface SequenceCardProps {
  sequence: Sequence;
  event: QuakeEvent;
  onMainshockPress: (mainshock: QuakeEvent) => void;
}

export function SequenceCard({
  sequence,
  event,
  onMainshockPress,
}: SequenceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatMagnitude, formatTimeAgo } = useFormatters();
  const { isPro, runWithPro } = useProAccess();
  const nowMs = useNowMs();
  const setMode = useAppStore('globe', state => state.setMode);
  const hasGlobe = useHasGlobe();

  const { mainshock, radiusKm } = sequence;
  const role = getSequenceRole(sequence, event);

  function formatRoleCount(countedRole: 'foreshock' | 'aftershock'): string | null {
    const count = countEventsInRole(sequence, countedRole);
    return count > 0 ? t(`sequence.${countedRole}Count`, { count }) : null;
  }

  function startReplay(): void {
    navigation.navigate('Globe', undefined, { pop: true });
    setMode({
      kind: 'playback',
      sequence: { mainshock, events: trimEarlyForeshocks(sequence, event) },
    });
  }

  return (
    <RowGroup>
      <Card style={styles.card}>
        <AppText role="heading" variant="section">
          {t(`sequence.role.${role}`)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {joinDetails(
            formatRoleCount('foreshock'),
            formatRoleCount('aftershock'),
            t('sequence.radius', { distance: formatDistance(radiusKm) }),
          )}
        </AppText>
        <SequenceChart sequence={sequence} selectedEvent={event} />
      </Card>
      {role !== 'mainshock' && (
        <Row
          icon="target"
          title={t('sequence.mainshockLink', { magnitude: formatMagnitude(mainshock.magnitude) })}
          value={formatTimeAgo(mainshock.timeUtc, nowMs)}
          onPress={() => onMainshockPress(mainshock)}
        />
      )}
      {hasGlobe && (
        <Row
          icon="play-circle"
          title={t('sequence.replay')}
          isLocked={!isPro}
          onPress={() => runWithPro('sequenceReplay', startReplay)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingBottom: spacing.md, borderRadius: radii.inner },
});
