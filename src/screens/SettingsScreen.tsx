import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchiveStorageSection } from '@/components/history/ArchiveStorageSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { LocationSection } from '@/components/settings/LocationSection';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollScreen title={t('settings.title')}>
      <SubscriptionSection />
      <DisplaySection />
      <LocationSection />
      <ArchiveStorageSection />
      <AboutSection />
    </ScrollScreen>
  );
}
