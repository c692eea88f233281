import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pictogram } from '@/components/safety/Pictogram';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { WARNING_CENTER_URLS, type CoastAdvice } from '@/domain/impact/coastAdvice';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { SectionCard, SheetSection } from './SheetSection';

const PICTOGRAM_WIDTH = 84;

/** Advice only: it must never read as a warning or as an all-clear. */
export function CoastCard({ centerId }: CoastAdvice): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const isNarrow = useIsNarrowSheet();

  return (
    <SheetSection>
      <SectionCard testID="coast-card">
        <View style={styles.summary}>
          <View style={styles.texts}>
            <AppText role="heading" variant="section">
              {t('impact.coast.title')}
            </AppText>
            <AppText>{t('impact.coast.advice')}</AppText>
          </View>
          {!isNarrow && <Pictogram name="highGround" width={PICTOGRAM_WIDTH} />}
        </View>
        {centerId && (
          <Button
            label={t('impact.coast.bulletins')}
            icon="external-link"
            variant="filled"
            onPress={() => openUrl(WARNING_CENTER_URLS[centerId])}
          />
        )}
        <View>
          <AppText variant="caption" align="center">
            {t(centerId ? `impact.coast.center.${centerId}` : 'impact.coast.noCenter')}
          </AppText>
          <Caption align="center">{t('impact.coast.disclaimer')}</Caption>
        </View>
      </SectionCard>
      <Row
        icon="life-buoy"
        title={t('impact.coast.steps')}
        onPress={() => navigation.navigate('Safety', { topic: 'coast' })}
      />
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xs },
});
