import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';

export function SafetyRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row icon="life-buoy" title={t('safety.title')} onPress={() => navigation.navigate('Safety')} />
  );
}
