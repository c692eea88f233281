import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeadingIcon } from '@/components/eventSheet/SheetSection';
import { Row } from '@/components/ui/Row';
import type { Circle } from '@/domain/geodesy';
import type { ProFeature } from '@/domain/tiers';
import { useProAccess } from '@/hooks/useProAccess';

/** The section replaces this row with its content after a purchase. */
export function LockedHistoryRow({
  title,
  feature,
}: {
  title: string;
  feature: ProFeature;
}): ReactElement {
  const { openPaywall } = useProAccess();
  return (
    <Row
      leading={<LeadingIcon name="clock" />}
      title={title}
      isLocked
      onPress={() => openPaywall(feature)}
    />
  );
}

export function SeeAllRow({
  center: { latitude, longitude },
  radiusKm,
  count,
}: Circle & { count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={t('history.seeAll', { count })}
      onPress={() => navigation.navigate('History', { center: { latitude, longitude }, radiusKm })}
    />
  );
}
