import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { MAGNITUDE_SCALE } from '@/domain/filters/filter';
import type { ProFeature } from '@/domain/tiers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { ThemeContext } from '@/theme/ThemeContext';
import { SCREEN_THEMES, SPACE_COLOR } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

import type { BenefitId } from './BenefitList';
import {
  HistoryIllustration,
  MagnitudeIllustration,
  SequenceIllustration,
  ShakingIllustration,
  TrendsIllustration,
} from './illustrations/chartIllustrations';
import {
  AlertsIllustration,
  CalendarIllustration,
  ExportIllustration,
} from './illustrations/interfaceIllustrations';
import {
  DepthIllustration,
  GlobeIllustration,
  PlaybackIllustration,
  RegionIllustration,
  SearchIllustration,
  TiltIllustration,
  TownIllustration,
} from './illustrations/mapIllustrations';
import { VIEW_BOX } from './illustrations/shapes';

/** Breaks a typical sentence into two lines of similar length. */
const MESSAGE_WIDTH = 260;

interface FeaturePromotion {
  benefitId: BenefitId;
  Illustration: ComponentType;
}

export const FEATURE_PROMOTIONS: Record<ProFeature, FeaturePromotion> = {
  longPeriod: { benefitId: 'filters', Illustration: CalendarIllustration },
  customRange: { benefitId: 'filters', Illustration: CalendarIllustration },
  lowMagnitude: { benefitId: 'filters', Illustration: MagnitudeIllustration },
  regionFilter: { benefitId: 'filters', Illustration: RegionIllustration },
  search: { benefitId: 'filters', Illustration: SearchIllustration },
  playback: { benefitId: 'playback', Illustration: PlaybackIllustration },
  sequenceReplay: { benefitId: 'playback', Illustration: SequenceIllustration },
  tilt: { benefitId: 'depth', Illustration: TiltIllustration },
  depthView: { benefitId: 'depth', Illustration: DepthIllustration },
  history: { benefitId: 'history', Illustration: HistoryIllustration },
  placeHistory: { benefitId: 'history', Illustration: HistoryIllustration },
  townPage: { benefitId: 'history', Illustration: TownIllustration },
  trends: { benefitId: 'trends', Illustration: TrendsIllustration },
  export: { benefitId: 'trends', Illustration: ExportIllustration },
  moreRules: { benefitId: 'alerts', Illustration: AlertsIllustration },
  lowAlertMagnitude: { benefitId: 'alerts', Illustration: MagnitudeIllustration },
  feltAlerts: { benefitId: 'alerts', Illustration: ShakingIllustration },
  noAds: { benefitId: 'noAds', Illustration: GlobeIllustration },
};

/** Presents the locked `feature` that opened the Paywall. */
export function FeatureHeader({ feature }: { feature: ProFeature }): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude } = useFormatters();
  const paddingHorizontal = Math.max(spacing.xl, useSafeAreaInsets().left);
  const { fontScale } = useWindowDimensions();
  const { Illustration } = FEATURE_PROMOTIONS[feature];
  const title = t(`paywall.feature.${feature}.title`);
  useAnnouncement(title);

  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      <View aria-hidden style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
          <Illustration />
        </Svg>
      </View>
      <ThemeContext value={SCREEN_THEMES.dark}>
        <AppText variant="label" color="secondaryText" align="center">
          {t('paywall.title')}
        </AppText>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText
          color="secondaryText"
          align="center"
          style={[styles.message, { maxWidth: MESSAGE_WIDTH * fontScale }]}
        >
          {t(`paywall.feature.${feature}.message`, {
            magnitude: formatMagnitude(MAGNITUDE_SCALE.minimum),
            step: formatMagnitude(MAGNITUDE_SCALE.step),
          })}
        </AppText>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: SPACE_COLOR,
  },
  message: { alignSelf: 'center' },
  illustration: { flexGrow: 1, minHeight: 104, maxHeight: 320, marginBottom: spacing.sm },
});
