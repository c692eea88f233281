import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ModalLayer } from '@/components/ui/ModalLayer';
import type { Region } from '@/domain/mapFeatures';
import { useSheetLayout } from '@/hooks/useSheetLayout';
import { useTheme } from '@/theme/ThemeContext';
import { SHEET_THEMES } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

import { RegionList, type RegionListProps } from './RegionList';

interface RegionPickerProps extends RegionListProps {
  isVisible: boolean;
  /** Also called after `onSelect` and `onClear`. */
  onClose: () => void;
}

/** A modal sheet with every bundled region and a search field. */
export function RegionPicker({
  isVisible,
  selectedRegionId,
  onSelect,
  onClear,
  onClose,
}: RegionPickerProps): ReactElement {
  const { t } = useTranslation();
  const theme = SHEET_THEMES[useTheme().colorScheme];
  const { width, left, top } = useSheetLayout();

  function handleSelect(region: Region): void {
    onSelect(region);
    onClose();
  }

  function handleClear(): void {
    onClear?.();
    onClose();
  }

  return (
    <ModalLayer theme={theme} isVisible={isVisible} onRequestClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.sheet,
          { width, left, marginTop: top, backgroundColor: theme.colors.background },
        ]}
        testID="region-picker"
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" isCompact style={styles.fill}>
            {t('search.regionPicker.title')}
          </AppText>
          <IconButton icon="x" variant="small" label={t('common.close')} onPress={onClose} />
        </View>
        <RegionList
          selectedRegionId={selectedRegionId}
          onSelect={handleSelect}
          onClear={onClear && handleClear}
        />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flex: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg,
  },
});
