import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { getAgencyPageUrl } from '@/domain/event/agencyPage';
import type { Report } from '@/domain/quakeEvent';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { formatShareText } from '@/i18n/eventFormat';
import { spacing } from '@/theme/tokens';

interface EventActionsProps {
  report: Report;
  onFlyToPress: () => void;
}

export function EventActions({ report, onFlyToPress }: EventActionsProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const formatters = useFormatters();
  const openUrl = useOpenUrl();
  const showToast = useAppStore('toast', state => state.showToast);
  const hasGlobe = useHasGlobe();
  const isNarrow = useIsNarrowSheet();
  const pageUrl = getAgencyPageUrl(report);

  function handleSharePress(): void {
    sharing
      .shareText(formatShareText(report, formatters))
      .catch(() => showToast({ message: t('event.shareFailed') }));
  }

  return (
    <View style={styles.actions}>
      {hasGlobe && (
        <Button
          label={t('event.flyTo')}
          icon={isNarrow ? undefined : 'crosshair'}
          variant="filled"
          onPress={onFlyToPress}
          style={styles.flyToButton}
        />
      )}
      {pageUrl && (
        <Button
          label={t('event.openAgencyPage')}
          variant={hasGlobe ? 'tonal' : 'filled'}
          onPress={() => openUrl(pageUrl)}
          style={styles.pageButton}
        />
      )}
      <IconButton icon="share" label={t('event.share')} onPress={handleSharePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flyToButton: { flexGrow: 1 },
  pageButton: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
