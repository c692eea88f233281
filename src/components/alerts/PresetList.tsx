import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { isLocationUnavailable } from '@/domain/alerts/ruleArea';
import { listPresets } from '@/domain/alerts/rulePresets';
import { getMissingFeature, isAtRuleLimit } from '@/domain/alerts/ruleStatus';
import { useRuleActions } from '@/hooks/alerts/useRuleActions';
import { useAppStore } from '@/hooks/useAppContext';

import { PresetCard } from './PresetCard';

/** The presets that the user has not added. Beside existing rules, they have a heading. */
export function PresetList(): ReactElement | null {
  const { t } = useTranslation();
  const { addRule } = useRuleActions();
  const rules = useAppStore('alerts', state => state.rules);
  const tier = useAppStore('entitlement', state => state.tier);
  const savedLocations = useAppStore('savedLocations', state => state.locations);
  const isNearMeAvailable = useAppStore('location', state => !isLocationUnavailable(state.status));
  const presets = listPresets(rules, savedLocations, isNearMeAvailable);

  if (presets.length === 0 || isAtRuleLimit(rules, 'pro')) {
    return null;
  }
  return (
    <Section title={rules.length > 0 ? t('alerts.presets.title') : undefined}>
      {presets.map(preset => (
        <PresetCard
          key={preset.id}
          preset={preset}
          isLocked={getMissingFeature(preset.input, rules, tier) !== null}
          needsLocation={preset.input.areaType === 'nearMe' && !isNearMeAvailable}
          onPress={() => addRule(preset.input)}
        />
      ))}
    </Section>
  );
}
