import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { THEME_PREFERENCES } from '@/domain/settings';
import { DISTANCE_UNITS } from '@/domain/units';
import { useAppStore } from '@/hooks/useAppContext';

import { SwitchRow } from '../ui/Switch';
import { LanguageRow } from './LanguageRow';
import { SegmentedRow } from './SegmentedRow';

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const settings = useAppStore('settings', state => state.settings);
  const updateSettings = useAppStore('settings', state => state.updateSettings);

  return (
    <Section title={t('settings.display')}>
      <RowGroup>
        <LanguageRow />
        <SegmentedRow
          icon="compass"
          label={t('settings.units.title')}
          options={DISTANCE_UNITS.map(value => ({ value, label: t(`settings.units.${value}`) }))}
          value={settings.units}
          onChange={units => updateSettings({ units })}
        />
        <SegmentedRow
          icon="moon"
          label={t('settings.theme.title')}
          options={THEME_PREFERENCES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
          value={settings.theme}
          onChange={theme => updateSettings({ theme })}
        />
        <SwitchRow
          icon="layers"
          title={t('settings.plates')}
          isOn={settings.platesVisible}
          onChange={platesVisible => updateSettings({ platesVisible })}
        />
        <SwitchRow
          icon="smartphone"
          title={t('settings.haptics')}
          isOn={settings.haptics}
          onChange={haptics => updateSettings({ haptics })}
        />
      </RowGroup>
    </Section>
  );
}
