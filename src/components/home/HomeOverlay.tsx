import type { ReactElement } from 'react';

import { GlobeOverlay } from '@/components/globe/GlobeOverlay';
import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { useServices } from '@/hooks/useAppContext';
import { useFilteredEvents } from '@/hooks/useFilteredEvents';
import { useProAccess } from '@/hooks/useProAccess';
import { i18n } from '@/i18n/i18n';

import { HomeActions } from './HomeActions';
import { HomeControls } from './HomeControls';
import { HomeTopBar } from './HomeTopBar';

export function HomeOverlay(): ReactElement {
  const { AdSlot } = useServices();
  const { isPro, openPaywall } = useProAccess();
  const count = useFilteredEvents().length;
  return (
    <GlobeOverlay topBar={<HomeTopBar />} controls={<HomeControls />}>
      <GlassPanel>
        <AppText testID="event-count">{i18n.t('common.eventCount', { count })}</AppText>
        <HomeActions />
      </GlassPanel>
      {!isPro && <AdSlot onUpgradePress={() => openPaywall('noAds')} />}
    </GlobeOverlay>
  );
}
