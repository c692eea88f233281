import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { TopicRow } from '@/components/ui/TopicRow';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import type { ScreenProps } from '@/navigation/routes';

export function AlertsHelpScreen({ navigation }: ScreenProps<'AlertsHelp'>): ReactElement {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  const topics = t('alertsHelp.topics', { returnObjects: true });
  const platformTopics = Platform.OS === 'ios' ? topics.ios : topics.android;

  return (
    <ScrollScreen title={t('alertsHelp.title')}>
      <Banner
        icon="alert-triangle"
        title={t('alertsHelp.warning.title')}
        message={t('alertsHelp.warning.message')}
        action={{
          label: t('alertsHelp.warning.action'),
          onPress: () => navigation.navigate('Safety'),
        }}
      />
      <Section title={t('alertsHelp.basicsTitle')}>
        <RowGroup>
          <TopicRow icon="clock" {...topics.timing} />
          <TopicRow icon="bell" {...topics.once} />
          <TopicRow icon="layers" {...topics.swarms} />
          <TopicRow icon="activity" {...topics.shaking} />
          <TopicRow icon="moon" {...topics.quietHours} />
          <TopicRow icon="navigation" {...topics.location} />
        </RowGroup>
      </Section>
      <Section title={t('alertsHelp.troubleshootingTitle')}>
        <RowGroup>
          <TopicRow icon="battery" {...platformTopics.battery} />
          <TopicRow icon="smartphone" {...platformTopics.forceQuit} />
          <TopicRow icon="bell-off" {...topics.doNotDisturb} />
        </RowGroup>
        <Button {...settingsAction} />
      </Section>
    </ScrollScreen>
  );
}
