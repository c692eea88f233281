import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { LocationStatus } from '@/domain/userLocation';
import { useAppStore } from '@/hooks/useAppContext';
import { useLocationRequest } from '@/hooks/useLocationRequest';

import { SwitchRow } from '../ui/Switch';

const ENABLED_STATUSES: readonly LocationStatus[] = ['locating', 'unavailable', 'active'];

export function LocationSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useAppStore('location', state => state.status);
  const disableLocation = useAppStore('location', state => state.disableLocation);
  const requestLocation = useLocationRequest();

  return (
    <Section title={t('settings.locationSection')}>
      <RowGroup>
        <SwitchRow
          icon="navigation"
          title={t('settings.useLocation')}
          subtitle={t(`settings.locationStatus.${status}`)}
          isOn={ENABLED_STATUSES.includes(status)}
          onChange={isOn => (isOn ? requestLocation() : disableLocation())}
        />
        <Row
          icon="map-pin"
          title={t('places.title')}
          onPress={() => navigation.navigate('Places')}
        />
      </RowGroup>
    </Section>
  );
}
