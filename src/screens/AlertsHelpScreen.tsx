import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { TopicRow } from '@/components/ui/TopicRow';
import { useServices } from '@/hooks/useAppContext';
import type { alertsHelp } from '@/i18n/en/alertsHelp';
import type { ScreenProps } from '@/navigation/routes';

interface HelpTopicProps {
  icon: IconName;
  topic: keyof typeof alertsHelp.topics;
}

function HelpTopic({ icon, topic }: HelpTopicProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TopicRow
      icon={icon}
      title={t(`alertsHelp.topics.${topic}.title`)}
      body={t(`alertsHelp.topics.${topic}.text`)}
    />
  );
}

export function AlertsHelpScreen({ navigation }: ScreenProps<'AlertsHelp'>): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();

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
          <HelpTopic icon="clock" topic="timing" />
          <HelpTopic icon="bell" topic="once" />
          <HelpTopic icon="layers" topic="swarms" />
          <HelpTopic icon="moon" topic="quietHours" />
          <HelpTopic icon="navigation" topic="location" />
        </RowGroup>
      </Section>
      <Section title={t('alertsHelp.troubleshootingTitle')}>
        <RowGroup>
          <HelpTopic
            icon="battery"
            topic={Platform.OS === 'ios' ? 'iosRefresh' : 'androidBattery'}
          />
          <HelpTopic icon="smartphone" topic={Platform.OS === 'ios' ? 'iosQuit' : 'androidQuit'} />
          <HelpTopic icon="bell-off" topic="doNotDisturb" />
        </RowGroup>
        <Button label={t('common.openSettings')} onPress={() => systemSettings.openAppSettings()} />
      </Section>
    </ScrollScreen>
  );
}
