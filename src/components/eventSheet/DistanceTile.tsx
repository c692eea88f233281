import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { getBearingDegrees, getDistanceKm, type Coordinates } from '@/domain/geodesy';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useUserPosition } from '@/hooks/useUserPosition';
import { useIsPositionOutdated, useUserTown } from '@/hooks/useUserTown';
import { joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { FactTile } from './FactTile';

function EnableLocationTile(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const requestLocation = useLocationRequest();
  return (
    <ScalePressable
      aria-label={`${t('event.distance.prompt')} ${t('event.distance.enableLocation')}`}
      onPress={requestLocation}
      style={[styles.prompt, { borderColor: colors.strongFill }]}
    >
      <Caption>{t('event.distance.prompt')}</Caption>
      <Icon name="navigation" size={18} />
      <AppText variant="caption">{t('event.distance.enableLocation')}</AppText>
    </ScalePressable>
  );
}

/** Without a position it renders nothing, unless the permission was never requested. */
export function DistanceTile({ epicenter }: { epicenter: Coordinates }): ReactElement | null {
  const { t } = useTranslation();
  const {
    formatCompassPoint,
    formatDistance,
    formatDistanceValue,
    formatSpokenCompassPoint,
    unitLabel,
  } = useFormatters();
  const userPosition = useUserPosition();
  const locationStatus = useAppStore('location', state => state.status);
  const isOutdated = useIsPositionOutdated();
  const town = useUserTown({ isNeeded: isOutdated });

  function formatDirection(direction: string): string {
    if (!isOutdated) {
      return t('event.distance.fromUser', { direction });
    }
    return town
      ? t('event.distance.fromTown', { direction, name: town.name })
      : t('event.distance.fromLastPosition', { direction });
  }

  if (!userPosition) {
    return locationStatus === 'notRequested' ? <EnableLocationTile /> : null;
  }
  const bearingDegrees = getBearingDegrees(userPosition, epicenter);
  const distanceKm = getDistanceKm(userPosition, epicenter);
  return (
    <FactTile
      aria-label={joinDetails(
        t('event.distance.label'),
        formatDistance(distanceKm),
        formatDirection(formatSpokenCompassPoint(bearingDegrees)),
      )}
      label={t('event.distance.label')}
      value={formatDistanceValue(distanceKm)}
      suffix={unitLabel}
      caption={formatDirection(formatCompassPoint(bearingDegrees))}
      captionIcon={
        <View style={{ transform: [{ rotate: `${bearingDegrees}deg` }] }}>
          <Icon name="arrow-up" size={14} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  prompt: {
    // Wraps the caption instead of moving a tile to a new line.
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxs,
    padding: spacing.md - 1,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
