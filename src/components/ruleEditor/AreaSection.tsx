import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AREA_ICONS } from '@/components/alerts/areaIcons';
import { RegionPicker } from '@/components/regions/RegionPicker';
import { Banner } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { AREA_TYPES, type AreaType } from '@/domain/alerts/alertRule';
import { isLocationUnavailable } from '@/domain/alerts/ruleArea';
import { toRuleInput } from '@/domain/alerts/ruleDraft';
import { useAreaContext } from '@/hooks/alerts/useAreaContext';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { formatAreaName } from '@/i18n/alertFormat';

import { RadioRow } from '../ui/Row';
import { SavedLocationChips } from './SavedLocationChips';
import type { RuleForm } from './useRuleForm';

export function AreaSection({ form }: { form: RuleForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settingsAction = useSystemSettingsAction();
  const formatters = useFormatters();
  const areaContext = useAreaContext();
  const requestLocation = useLocationRequest();
  const locationStatus = useAppStore('location', state => state.status);
  const { savedLocations } = areaContext;
  const [isPickingRegion, setIsPickingRegion] = useState(false);
  const { draft, updateDraft } = form;

  const errorMessage = form.getErrorMessage('area');
  const savedLocation = savedLocations.find(({ id }) => id === draft.savedLocationId);
  const isNearMeDisabled = isLocationUnavailable(locationStatus);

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
    return areaType === draft.areaType
      ? formatAreaName(toRuleInput(draft), areaContext, formatters)
      : undefined;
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
      {isNearMeDisabled && (
        <Banner
          icon="navigation"
          title={t('ruleEditor.nearMeUnavailable.title')}
          message={t(`ruleEditor.nearMeUnavailable.${locationStatus}`)}
          action={
            locationStatus === 'blocked'
              ? settingsAction
              : { label: t('alerts.banner.useLocation'), onPress: requestLocation }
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
