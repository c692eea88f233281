import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { AppText } from '@/components/ui/AppText';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { formatMagnitudeType, formatSpokenMagnitudeType } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

/** A longer name takes a smaller type size, which keeps the actions visible at half height. */
const MAX_HEADLINE_LENGTHS = { regular: 18, narrow: 13 };
const FULL_WIDTH_CHARACTER = /[\u3000-\u9fff\uff00-\uff60]/g;

/** The length of `text`, with each full-width Japanese character counted twice. */
function getDisplayLength(text: string): number {
  return text.length + (text.match(FULL_WIDTH_CHARACTER)?.length ?? 0);
}

export function EventHeading({ event }: { event: QuakeEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitudeLabel, formatPlaceParts, formatSpokenPlace, formatTimeAgo } =
    useFormatters();
  const nowUtc = useNowUtc();
  const maxHeadlineLength = MAX_HEADLINE_LENGTHS[useIsNarrowSheet() ? 'narrow' : 'regular'];

  const { prefix, name, suffix } = formatPlaceParts(event);
  const magnitudeType = event.magType && formatMagnitudeType(event.magType);
  const kindLabel = event.kind !== 'earthquake' && t(`common.eventKind.${event.kind}`);
  const details = joinDetails(
    kindLabel,
    formatTimeAgo(event.timeUtc, nowUtc),
    t(`common.agency.${event.source}`),
  );
  const label = joinDetails(
    formatMagnitudeLabel(event.magnitude),
    formatSpokenMagnitudeType(event.magType),
    formatSpokenPlace(event),
    details,
  );

  return (
    <View accessible role="heading" aria-label={label} style={styles.heading}>
      <MagnitudeBadge magnitude={event.magnitude} caption={magnitudeType} isLarge />
      <View style={styles.texts}>
        <AppText variant="label" color="secondaryText" isCompact numberOfLines={4}>
          {prefix && `${prefix.trimEnd()}\n`}
          <AppText
            variant={getDisplayLength(name) > maxHeadlineLength ? 'section' : 'headline'}
            isCompact
          >
            {name}
          </AppText>
          {suffix && `\n${suffix.trimStart()}`}
        </AppText>
        <AppText color={kindLabel ? 'text' : 'secondaryText'} isCompact>
          {details}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
