import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { IntensityBadge } from '@/components/intensity/IntensityBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { getFeltReportUrl } from '@/domain/event/agencyPage';
import type { FeltEvent } from '@/domain/event/feltEvent';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useHasCoastAdviceAt } from '@/hooks/event/useCoastAdvice';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTheme } from '@/theme/ThemeContext';
import { spacing, TRANSITION_DURATION_MS } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { useFeltEventTexts } from './useFeltEventTexts';

function TextPair({ title, detail }: { title: string; detail: string }): ReactElement {
  const isNarrow = useIsNarrowSheet();
  return (
    <View style={styles.texts}>
      <AppText variant={isNarrow ? 'button' : 'section'} numberOfLines={2}>
        {title}
      </AppText>
      <Caption>{detail}</Caption>
    </View>
  );
}

/** Advice only: it must never read as a warning or as an all-clear. */
function CoastNote(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.coastNote, { borderColor: colors.hairline }]}>
      <AppText variant="button">{t('impact.coast.title')}</AppText>
      <AppText>{t('impact.coast.advice')}</AppText>
    </View>
  );
}

interface FeltEventCardProps {
  feltEvent: FeltEvent;
  /** `feltEvent.event` with the values of the agency that the filter selects. */
  displayedEvent: QuakeEvent;
}

export function FeltEventCard({ feltEvent, displayedEvent }: FeltEventCardProps): ReactElement {
  const { event, site, savedLocation, shaking } = feltEvent;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const openUrl = useOpenUrl();
  const hasCoastAdvice = useHasCoastAdviceAt(site);
  const texts = useFeltEventTexts(feltEvent, displayedEvent);
  const summaryView = useRef<ComponentRef<typeof View>>(null);

  const announceEvent = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(texts.announcement),
  );
  useEffect(() => announceEvent(), [event.id]);

  // Screen readers start at the top of the screen, and this card is at the bottom.
  useForegroundEffect(() => {
    const timeoutId = setTimeout(() => {
      if (navigation.isFocused() && summaryView.current) {
        AccessibilityInfo.sendAccessibilityEvent(summaryView.current, 'focus');
      }
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  });

  return (
    <Card style={styles.card}>
      <ScalePressable
        ref={summaryView}
        aria-label={texts.spokenSummary}
        onPress={() => openEvent(event.id)}
        style={styles.summary}
        testID="felt-event"
      >
        <View style={styles.row}>
          <MagnitudeBadge magnitude={displayedEvent.magnitude} />
          <TextPair {...texts.event} />
          <Icon name="chevron-right" size={18} color="secondaryText" />
        </View>
        <View style={styles.row}>
          <IntensityBadge level={shaking.level} />
          <TextPair {...texts.shaking} />
        </View>
      </ScalePressable>
      {hasCoastAdvice && <CoastNote />}
      <View style={styles.buttons}>
        <Button
          label={t('safety.whatToDo')}
          icon="life-buoy"
          variant="filled"
          onPress={() =>
            navigation.navigate('Safety', { topic: hasCoastAdvice ? 'coast' : 'after' })
          }
          style={styles.button}
        />
        {!savedLocation && (
          <Button
            label={t('event.feltIt')}
            icon="activity"
            onPress={() => openUrl(getFeltReportUrl(event))}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  coastNote: { gap: spacing.xxs, paddingTop: spacing.md, borderTopWidth: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
