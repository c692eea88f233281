import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing } from '@/theme/tokens';

import { GlobeArtwork } from './GlobeArtwork';

export interface PaywallHeaderProps {
  title: string;
  tagline: string;
  taglineIcon?: IconName;
}

export function PaywallHeader({ title, tagline, taglineIcon }: PaywallHeaderProps): ReactElement {
  useAnnouncement(tagline);

  return (
    <GlobeArtwork style={styles.artwork}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <View style={styles.taglineRow}>
          {taglineIcon && <Icon name={taglineIcon} size={14} color="secondaryText" />}
          <AppText color="secondaryText" align="center" style={styles.tagline}>
            {tagline}
          </AppText>
        </View>
      </View>
    </GlobeArtwork>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 1,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  taglineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  tagline: { flexShrink: 1 },
});
