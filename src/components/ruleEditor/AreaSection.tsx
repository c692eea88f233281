import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AREA_ICONS } from '@/components/alerts/areaIcons';
import { RegionPicker } from '@/components/regions/RegionPicker';
import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { findRegion } from '@/data/regions';
import { AREA_TYPES, hasRadius, type AreaType } from '@/domain/alerts/alertRule';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { joinDetails } from '@/i18n/textFormat';

import { RadiusField } from './RadiusField';
import { SavedLocationChips } from './SavedLocationChips';
import type { RuleForm } from './useRuleForm';

export function AreaSection({ form }: { form: RuleForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settingsAction = useSystemSettingsAction();
  const { formatDistance } = useFormatters();
  const requestLocation = useLocationRequest();
  const locationStatus = useAppStore('location', state => state.status);
  const savedLocations = useAppStore('savedLocations', state => state.locations);
  const [isPickingRegion, setIsPickingRegion] = useState(false);
  const { draft, updateDraft } = form;

  const errorMessage = form.getErrorMessage('area');
  const savedLocation = savedLocations.find(({ id }) => id === draft.savedLocationId);
  const isNearMeDisabled =
    locationStatus !== 'active' &&
    locationStatus !== 'locating' &&
    locationStatus !== 'notRequested';

  function selectAreaType(areaType: AreaType): void {
    Keyboard.dismiss();
    if (areaType === 'region') {
      setIsPickingRegion(true);
      return;
    }
    updateDraft({ areaType });
    if (areaType === 'nearMe' && locationStatus === 'notRequested') {
      requestLocation();
    } else if (areaType === 'savedLocation' && savedLocations.length === 0) {
      navigation.navigate('AddLocation');
    } else if (areaType === 'savedLocation' && !savedLocation) {
      updateDraft({ savedLocationId: savedLocations[0].id });
    }
  }

  function getRowValue(areaType: AreaType): string | undefined {
    if (areaType === 'nearMe' && isNearMeDisabled) {
      return t('ruleEditor.area.needsLocation');
    }
    if (areaType === 'nearMe' && locationStatus === 'locating') {
      return t('ruleEditor.area.locating');
    }
    if (areaType !== draft.areaType || areaType === 'anywhere') {
      return undefined;
    }
    return joinDetails(
      areaType === 'region' && findRegion(draft.regionId)?.name,
      areaType === 'savedLocation' && savedLocation?.name,
      hasRadius(areaType) && draft.radiusKm !== null && formatDistance(draft.radiusKm),
    );
  }

  return (
    <Section title={t('ruleEditor.area.title')}>
      <RowGroup>
        {AREA_TYPES.map(areaType => (
          <RadioRow
            key={areaType}
            icon={AREA_ICONS[areaType]}
            title={t(`ruleEditor.area.${areaType}`)}
            value={getRowValue(areaType)}
            isSelected={draft.areaType === areaType}
            isDisabled={areaType === 'nearMe' && isNearMeDisabled}
            onPress={() => selectAreaType(areaType)}
          />
        ))}
      </RowGroup>
      {draft.areaType === 'savedLocation' && (
        <SavedLocationChips
          selectedId={draft.savedLocationId}
          onSelect={savedLocationId => updateDraft({ savedLocationId })}
        />
      )}
      {errorMessage && <FieldError message={errorMessage} />}
      {hasRadius(draft.areaType) && <RadiusField form={form} />}
      {isNearMeDisabled && (
        <Banner
          icon="navigation"
          title={t('ruleEditor.nearMeUnavailable.title')}
          message={t(`ruleEditor.nearMeUnavailable.${locationStatus}`)}
          action={
            locationStatus === 'blocked'
              ? settingsAction
              : { label: t('alerts.banner.location.action'), onPress: requestLocation }
          }
        />
      )}
      <RegionPicker
        isVisible={isPickingRegion}
        selectedRegionId={draft.regionId}
        onSelect={region => updateDraft({ areaType: 'region', regionId: region.id })}
        onClose={() => setIsPickingRegion(false)}
      />
    </Section>
  );
}
