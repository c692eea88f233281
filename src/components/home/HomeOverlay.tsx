import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertsStoppedNotice } from '@/components/alerts/AlertsStoppedNotice';
import { FilterLoadStatus } from '@/components/filters/FilterLoadStatus';
import { RegionFilterChip } from '@/components/filters/RegionFilterChip';
import { GlobeOverlay } from '@/components/globe/GlobeOverlay';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useServices } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

import { CompassButton } from './CompassButton';
import { HomeActions } from './HomeActions';
import { HomeCard } from './HomeCard';
import { HomeControls } from './HomeControls';
import { HomeSummary } from './HomeSummary';
import { HomeTopBar } from './HomeTopBar';

export function HomeOverlay(): ReactElement {
  const { AdSlot } = useServices();
  const { isPro, openPaywall } = useProAccess();
  const hasGlobe = useHasGlobe();
  return (
    <GlobeOverlay
      topBar={<HomeTopBar />}
      notices={
        <>
          <AlertsStoppedNotice />
          <View style={styles.notices}>
            <RegionFilterChip isOverGlobe />
            <CompassButton />
          </View>
        </>
      }
      controls={hasGlobe && <HomeControls />}
    >
      <GlassPanel style={styles.panel}>
        <View style={styles.summary}>
          <HomeSummary />
        </View>
        <FilterLoadStatus />
        <HomeCard />
        <HomeActions />
      </GlassPanel>
      {!isPro && <AdSlot onUpgradePress={() => openPaywall('noAds')} />}
    </GlobeOverlay>
  );
}

const styles = StyleSheet.create({
  notices: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  panel: { gap: spacing.xs, padding: spacing.sm },
  summary: { paddingHorizontal: spacing.sm },
});
