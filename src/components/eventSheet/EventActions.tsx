import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { getAgencyPageUrl, getFeltReportUrl } from '@/domain/event/agencyPage';
import { MIN_FELT_LEVEL } from '@/domain/event/feltEvent';
import { isAtLeastLevel, type Shaking } from '@/domain/event/shaking';
import type { Report } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useShareText } from '@/hooks/useShareText';
import { formatSafeMessage, formatShareText } from '@/i18n/eventFormat';
import { spacing } from '@/theme/tokens';

const MIN_SAFE_MESSAGE_LEVEL = 'V';
const SAFE_MESSAGE_DURATION_MS = 3 * DAY_MS;

interface EventActionsProps {
  event: Report;
  displayedReport: Report;
  userShaking: Shaking | null;
  /** False when another part of the sheet has the filled button. */
  hasMainAction: boolean;
  onFlyToPress: () => void;
}

export function EventActions({
  event,
  displayedReport,
  userShaking,
  hasMainAction,
  onFlyToPress,
}: EventActionsProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowUtc = useNowUtc();
  const openUrl = useOpenUrl();
  const shareText = useShareText();
  const hasGlobe = useHasGlobe();
  const isNarrow = useIsNarrowSheet();

  const pageUrl = getAgencyPageUrl(displayedReport);
  const isFelt = isAtLeastLevel(userShaking, MIN_FELT_LEVEL);
  const hasSafeMessage =
    isAtLeastLevel(userShaking, MIN_SAFE_MESSAGE_LEVEL) &&
    nowUtc - event.timeUtc <= SAFE_MESSAGE_DURATION_MS;
  const mainVariant = hasMainAction ? 'filled' : 'tonal';

  return (
    <View style={styles.rows}>
      {isFelt && (
        <View style={[styles.row, styles.wrappingRow]}>
          <Button
            label={t('event.feltIt')}
            icon="activity"
            variant={mainVariant}
            onPress={() => openUrl(getFeltReportUrl(event))}
            style={styles.feltButton}
          />
          {hasSafeMessage && (
            <Button
              label={t('safety.safe')}
              icon="message-circle"
              onPress={() => shareText(formatSafeMessage(displayedReport, formatters))}
              style={styles.feltButton}
            />
          )}
        </View>
      )}
      <View style={styles.row}>
        {hasGlobe && (
          <Button
            label={t('event.flyTo')}
            icon={isNarrow ? undefined : 'crosshair'}
            variant={isFelt ? 'tonal' : mainVariant}
            onPress={onFlyToPress}
            style={styles.flyToButton}
          />
        )}
        {pageUrl && (
          <Button
            label={t('event.openAgencyPage')}
            variant={isFelt || hasGlobe ? 'tonal' : mainVariant}
            onPress={() => openUrl(pageUrl)}
            style={styles.pageButton}
          />
        )}
        <IconButton
          icon="share"
          label={t('event.share')}
          onPress={() => shareText(formatShareText(displayedReport, formatters))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  feltButton: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.md },
  flyToButton: { flexGrow: 1 },
  pageButton: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
