import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title?: string;
  /** Controls before the close button. */
  actions?: ReactNode;
  /** By default, the close button goes back. */
  onClose?: () => void;
}

export function useDismissSheet(): () => void {
  const navigation = useNavigation();
  return () => {
    // A second tap during the exit transition would otherwise pop the screen beneath.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}

/** A sheet's `title`, or custom `children`, and its close button. */
export function SheetHeader({
  title,
  actions,
  onClose,
  children,
}: PropsWithChildren<SheetHeaderProps>): ReactElement {
  const { t } = useTranslation();
  const dismissSheet = useDismissSheet();
  return (
    <View style={styles.header}>
      <View style={styles.content}>
        {children ?? (
          <AppText role="heading" variant="title" isCompact>
            {title}
          </AppText>
        )}
      </View>
      {actions}
      <IconButton
        icon="x"
        variant="small"
        label={t('common.close')}
        onPress={onClose ?? dismissSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
  content: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
