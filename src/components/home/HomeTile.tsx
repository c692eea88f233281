import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { BADGE_SIZE, MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const TILE_HEIGHT = 56;
const NO_BREAK_SPACE = '\u00A0';

interface TileProps extends Pick<AccessibilityProps, 'role' | 'aria-label'> {
  title: string;
  onPress?: () => void;
  testID: string;
}

interface HomeTileProps extends TileProps {
  leading?: ReactNode;
  /** In place of `leading`. Left out on a narrow screen, where the text needs the width. */
  icon?: IconName;
  /** What a screen reader says after `title`, in place of `leading` and `children`. */
  spokenDetail: string;
}

/** One of the two tiles of Home's panel. `children` are below `title`. */
export function HomeTile({
  leading,
  icon,
  title,
  spokenDetail,
  children,
  ...pressableProps
}: PropsWithChildren<HomeTileProps>): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowSheet();
  return (
    <ScalePressable
      aria-label={joinDetails(title, spokenDetail)}
      style={[styles.tile, isNarrow && styles.narrowTile, { backgroundColor: colors.group }]}
      {...pressableProps}
    >
      {leading}
      {icon && !isNarrow && <IconDisc icon={icon} />}
      <View style={[styles.texts, icon && isNarrow && styles.indented]}>
        <AppText variant={isNarrow ? 'label' : 'row'} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {children}
      </View>
    </ScalePressable>
  );
}

export function SkeletonTile(props: TileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HomeTile
      leading={<SkeletonBlock width={BADGE_SIZE} height={BADGE_SIZE} borderRadius={radii.badge} />}
      role={props.onPress ? 'button' : 'progressbar'}
      spokenDetail={t('common.loading')}
      {...props}
    >
      <View style={styles.skeleton}>
        <SkeletonBlock width="80%" height={spacing.md} />
      </View>
    </HomeTile>
  );
}

/** Shows the age of `event` after `detail`, if both fit on one line. */
export function EventTile({
  event,
  detail,
  ...props
}: TileProps & { event: QuakeEvent; detail: string }): ReactElement {
  const { formatMagnitudeLabel, formatTimeAgo } = useFormatters();
  const age = formatTimeAgo(event.timeUtc, useNowUtc());
  return (
    <HomeTile
      leading={<MagnitudeBadge magnitude={event.magnitude} />}
      spokenDetail={joinDetails(formatMagnitudeLabel(event.magnitude), detail, age)}
      {...props}
    >
      <View style={styles.line}>
        {/* Gives the height of one line, which clips an age that wraps to a second. */}
        <AppText variant="caption">{NO_BREAK_SPACE}</AppText>
        <View style={styles.details}>
          <Caption numberOfLines={1}>{detail}</Caption>
          <Caption>{`${NO_BREAK_SPACE}· ${age}`}</Caption>
        </View>
      </View>
    </HomeTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: TILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.card,
  },
  narrowTile: { gap: spacing.xs + spacing.xxs, paddingRight: 0 },
  texts: { flex: 1 },
  indented: { paddingHorizontal: spacing.xs },
  skeleton: { paddingVertical: spacing.xxs },
  line: { overflow: 'hidden' },
  details: { position: 'absolute', width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
});
