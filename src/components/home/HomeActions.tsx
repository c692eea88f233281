import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LockIcon } from '@/components/ui/LockIcon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useAppStore } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';
import { formatLockedLabel } from '@/i18n/textFormat';
import { sizes, spacing } from '@/theme/tokens';

interface ActionButtonProps {
  name: 'list' | 'places' | 'search' | 'filters' | 'playback';
  icon: IconName;
  isLocked?: boolean;
  onPress: () => void;
}

function ActionButton({ name, icon, isLocked = false, onPress }: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowSheet();
  const label = t(`globe.controls.${name}`);
  return (
    <ScalePressable
      aria-label={formatLockedLabel(label, isLocked)}
      onPress={onPress}
      style={styles.action}
      testID={`open-${name}`}
    >
      <View>
        <Icon name={icon} />
        <View style={styles.lock}>{isLocked && <LockIcon />}</View>
      </View>
      <AppText
        variant="caption"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

export const HomeActions = memo((): ReactElement => {
  const navigation = useNavigation();
  const { isPro, runWithPro } = useProAccess();
  const setMode = useAppStore('globe', state => state.setMode);
  const hasGlobe = useHasGlobe();
  return (
    <View style={styles.actions}>
      <ActionButton name="list" icon="list" onPress={() => navigation.navigate('List')} />
      <ActionButton name="places" icon="map-pin" onPress={() => navigation.navigate('Places')} />
      <ActionButton
        name="search"
        icon="search"
        isLocked={!isPro}
        onPress={() => runWithPro('search', () => navigation.navigate('Search'))}
      />
      <ActionButton name="filters" icon="sliders" onPress={() => navigation.navigate('Filters')} />
      {hasGlobe && (
        <ActionButton
          name="playback"
          icon="play-circle"
          isLocked={!isPro}
          onPress={() => runWithPro('playback', () => setMode({ kind: 'playback' }))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  lock: { position: 'absolute', right: -spacing.lg + 1, bottom: 0 },
  label: { minWidth: sizes.touchTarget, fontWeight: '500', textAlign: 'center' },
  narrowLabel: { fontSize: 11 },
});
