import { useTranslation } from 'react-i18next';

import type { FeltEvent } from '@/domain/event/feltEvent';
import { getBearingDegrees, getDistanceKm } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useIsPositionOutdated, useUserTown } from '@/hooks/useUserTown';
import { formatShaking, formatSpokenIntensity } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';

interface FeltEventTexts {
  event: { title: string; detail: string };
  shaking: { title: string; detail: string };
  spokenSummary: string;
  announcement: string;
}

/** The card names the site unless it is a current position of the user. */
export function useFeltEventTexts(
  { site, savedLocation, shaking }: FeltEvent,
  event: QuakeEvent,
): FeltEventTexts {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowUtc = useNowUtc();
  const isOutdated = useIsPositionOutdated() && !savedLocation;
  const town = useUserTown({ isNeeded: !savedLocation });

  const name = (savedLocation ?? town)?.name ?? '';
  const otherSiteKind = name === '' ? 'unnamed' : 'named';
  const siteKind = savedLocation || isOutdated ? otherSiteKind : 'user';
  const shakingTitle =
    siteKind === 'unnamed'
      ? formatShaking(shaking)
      : t(`home.felt.shaking.${siteKind}.${shaking.level}`, { name });
  const basis =
    siteKind === 'user' && name !== ''
      ? t(`home.felt.basis.${shaking.basis}`, { name })
      : joinDetails(t(`shaking.basis.${shaking.basis}`), isOutdated && t('places.lastPosition'));

  const magnitude = formatters.formatMagnitudeLabel(event.magnitude);
  const place = formatters.formatPlaceParts(event).name;
  const age = formatters.formatTimeAgo(event.timeUtc, nowUtc);
  const distance = formatters.formatDistance(getDistanceKm(site, event));
  const bearingDegrees = getBearingDegrees(site, event);
  const formatOffset = (direction: string): string =>
    t(`home.felt.offset.${siteKind}`, { distance, direction, name });
  const offset = formatOffset(formatters.formatCompassPoint(bearingDegrees));
  const spokenOffset = formatOffset(formatters.formatSpokenCompassPoint(bearingDegrees));

  return {
    event: { title: place, detail: joinDetails(age, offset) },
    shaking: { title: shakingTitle, detail: basis },
    spokenSummary: joinDetails(
      magnitude,
      place,
      age,
      spokenOffset,
      shakingTitle,
      formatSpokenIntensity(shaking.level),
      basis,
    ),
    announcement: joinDetails(t('event.earthquake'), magnitude, age, shakingTitle, basis),
  };
}
