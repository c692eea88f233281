import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { FittedPanel } from '@/components/layers/FittedPanel';
import { LookBeneathButton } from '@/components/layers/LookBeneathButton';
import { ColorScale } from '@/components/legend/ColorScale';
import { LineSymbol } from '@/components/legend/LineSymbol';
import { AppText, Caption } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { SwitchRow } from '@/components/ui/Switch';
import { MARKER_COLOR_MODES } from '@/domain/markerColoring';
import { BOUNDARY_TYPES } from '@/domain/tectonics/boundaryLines';
import { useAppStore } from '@/hooks/useAppContext';
import { BOUNDARY_COLORS, BOUNDARY_COLORS_ON_LIGHT } from '@/theme/dataColors';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

/** The plates switch, with the key of the three boundary types on the same background. */
function PlatesRow(switchProps: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const lineColors = theme.colorScheme === 'dark' ? BOUNDARY_COLORS : BOUNDARY_COLORS_ON_LIGHT;
  return (
    <View style={[styles.platesRow, { backgroundColor: theme.colors.group }]}>
      <ThemeContext value={{ ...theme, colors: { ...theme.colors, group: 'transparent' } }}>
        <SwitchRow icon="map" title={t('layers.plates')} {...switchProps} />
      </ThemeContext>
      <View accessible style={styles.key}>
        {BOUNDARY_TYPES.map(type => (
          <View key={type} style={styles.keyEntry}>
            <Svg width={30} height={10} viewBox="-15 -5 30 10">
              <LineSymbol
                kind={type === 'convergent' ? 'subduction' : type}
                color={lineColors[type]}
              />
            </Svg>
            <Caption>{t(`layers.types.${type}`)}</Caption>
          </View>
        ))}
      </View>
    </View>
  );
}

export function LayersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings, updateSettings } = useAppStore('settings', state => state);
  return (
    <FittedPanel header={<SheetHeader title={t('layers.title')} />} testID="layers-sheet">
      <View style={styles.colors}>
        <AppText aria-hidden variant="label" color="secondaryText">
          {t('layers.colorBy')}
        </AppText>
        <SegmentedControl
          label={t('layers.colorBy')}
          options={MARKER_COLOR_MODES.map(value => ({ value, label: t(`layers.modes.${value}`) }))}
          value={settings.markerColorMode}
          onChange={markerColorMode => updateSettings({ markerColorMode })}
        />
      </View>
      <ColorScale />
      <View style={styles.switches}>
        <RowGroup>
          <PlatesRow
            isOn={settings.platesVisible}
            onChange={platesVisible => updateSettings({ platesVisible })}
          />
          <SwitchRow
            icon="arrow-up-right"
            {...t('layers.motion', { returnObjects: true })}
            isOn={settings.plateMotionVisible}
            onChange={plateMotionVisible => updateSettings({ plateMotionVisible })}
          />
        </RowGroup>
      </View>
      <View style={styles.actions}>
        <LookBeneathButton style={styles.action} />
        <Button
          label={t('layers.legend.title')}
          icon="info"
          onPress={() => navigation.navigate('Legend')}
          style={styles.action}
        />
      </View>
    </FittedPanel>
  );
}

const styles = StyleSheet.create({
  colors: { gap: spacing.xs },
  switches: { paddingVertical: spacing.xs },
  platesRow: { borderRadius: radii.inner },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingLeft: sizes.touchTarget,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  keyEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
