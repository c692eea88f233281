import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { radii, sizes, spacing } from '@/theme/tokens';

const BADGE_SIZE = 64;
const TILE_HEIGHT = 86;
const FACTS_HEIGHT = 182;

export function EventHeadingSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('event.loading')} style={styles.heading}>
      <SkeletonBlock width={BADGE_SIZE} height={BADGE_SIZE} borderRadius={radii.card} />
      <View style={styles.lines}>
        <SkeletonBlock width="80%" height={spacing.lg} />
        <SkeletonBlock width="50%" height={spacing.md} />
      </View>
    </View>
  );
}

export function EventBodySkeleton(): ReactElement {
  const tile = <SkeletonBlock width="32%" height={TILE_HEIGHT} borderRadius={radii.card} />;
  return (
    <>
      <View style={styles.tiles}>
        {tile}
        {tile}
        {tile}
      </View>
      <SkeletonBlock width="100%" height={sizes.touchTarget} />
      <SkeletonBlock width="100%" height={FACTS_HEIGHT} borderRadius={radii.card} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
