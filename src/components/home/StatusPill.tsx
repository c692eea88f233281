import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeCatalogStatus } from '@/components/events/describeCatalogStatus';
import { AppText } from '@/components/ui/AppText';
import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useCatalogStatus } from '@/hooks/useCatalogStatus';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

export function StatusPill(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowSheet();
  const { icon, title, message } = describeCatalogStatus(useCatalogStatus(), t);
  return (
    <ScalePressable
      onPress={() => navigation.navigate('DataStatus')}
      style={styles.shrink}
      testID="status-pill"
    >
      <GlassCapsule style={[styles.capsule, isNarrow && styles.narrowCapsule]}>
        {!isNarrow && <Icon name={icon} size={16} />}
        <View style={styles.shrink}>
          <AppText
            variant="label"
            numberOfLines={message === undefined ? 2 : 1}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
          {message !== undefined && (
            <Caption numberOfLines={1} adjustsFontSizeToFit>
              {message}
            </Caption>
          )}
        </View>
      </GlassCapsule>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  capsule: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  narrowCapsule: { paddingHorizontal: spacing.md },
});
