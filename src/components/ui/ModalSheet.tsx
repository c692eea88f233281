import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { useTheme } from '@/theme/ThemeContext';
import { SHEET_THEMES } from '@/theme/themes';
import { radii, sizes, spacing } from '@/theme/tokens';

import { ModalLayer } from './ModalLayer';
import { SheetHeader } from './SheetHeader';

interface ModalSheetProps {
  title: string;
  isVisible?: boolean;
  /** Otherwise the sheet fits `children`. */
  isFullHeight?: boolean;
  /** Widens the sheet by a column beside the title and `children`. */
  sideColumn?: ReactNode;
  onClose: () => void;
}

/** A sheet for a picker. Unlike `Sheet` it is not a route, so it can take callbacks. */
export function ModalSheet({
  title,
  isVisible,
  isFullHeight = false,
  sideColumn,
  onClose,
  children,
}: PropsWithChildren<ModalSheetProps>): ReactElement {
  const theme = SHEET_THEMES[useTheme().colorScheme];
  const { width, left, top } = useSheetLayout();
  const sheetStyle = {
    marginTop: top,
    maxWidth: sideColumn ? width + sizes.maxPanelWidth : width,
    backgroundColor: theme.colors.background,
  };

  return (
    <ModalLayer theme={theme} isVisible={isVisible} onRequestClose={onClose}>
      <View style={[styles.container, { paddingHorizontal: left }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fill, sheetStyle]}
        >
          <View style={[styles.mainColumn, { paddingTop: sideColumn ? spacing.sm : spacing.lg }]}>
            <SheetHeader title={title} onClose={onClose} />
            {children}
          </View>
          {sideColumn && <View style={styles.sideColumn}>{sideColumn}</View>}
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    flexDirection: 'row',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  mainColumn: { flex: 2 },
  sideColumn: { flex: 3 },
});
