import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import type { TextFieldProps } from '@/components/ui/TextField';
import {
  MAX_RADIUS_KM,
  MAX_RULE_NAME_LENGTH,
  MIN_RADIUS_KM,
  type AlertRule,
  type RuleInput,
} from '@/domain/alerts/alertRule';
import { isLocationUnavailable } from '@/domain/alerts/ruleArea';
import {
  createDraft,
  getDefaultMagnitude,
  toRuleInput,
  validateDraft,
  type DraftErrors,
  type RuleDraft,
} from '@/domain/alerts/ruleDraft';
import { ANYWHERE_RULE, createNearbyRule } from '@/domain/alerts/rulePresets';
import { useAreaContext } from '@/hooks/alerts/useAreaContext';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useSetting } from '@/hooks/useSetting';

import { useFieldFocus } from './useFieldFocus';

type FieldName = keyof DraftErrors;

/** From top to bottom. */
const FIELD_NAMES: FieldName[] = ['name', 'area', 'radius', 'quietHours'];

export interface RuleForm {
  draft: RuleDraft;
  hasChanges: boolean;
  updateDraft: (changes: Partial<RuleDraft>) => void;
  /** Null until the first attempt to save. */
  getErrorMessage: (field: FieldName) => string | null;
  getFieldProps: (field: FieldName) => Partial<TextFieldProps>;
  scrollViewProps: ComponentProps<typeof ScrollView>;
  /** Asks for the position if needed. Resolves to null, and shows the errors, if there are any. */
  submitDraft: () => Promise<RuleInput | null>;
}

/** The state of the editor for `rule`, or for a new rule when it is undefined. */
export function useRuleForm(rule: AlertRule | undefined): RuleForm {
  const { t } = useTranslation();
  const { formatDistance, formatDistanceValue } = useFormatters();
  const showToast = useAppStore('toast', state => state.showToast);
  const tier = useAppStore('entitlement', state => state.tier);
  const units = useSetting('units');
  const areaContext = useAreaContext();
  const requestLocation = useLocationRequest();
  const isNearMeAvailable = useAppStore('location', state => !isLocationUnavailable(state.status));
  const [initialDraft] = useState(() =>
    createDraft(rule ?? (isNearMeAvailable ? createNearbyRule(null) : ANYWHERE_RULE), units),
  );
  const [changes, setChanges] = useState<Partial<RuleDraft>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { scrollViewProps, getInputRef, focusField } = useFieldFocus();

  const draft = { ...initialDraft, ...changes };
  if (!rule && changes.magMin === undefined) {
    draft.magMin = getDefaultMagnitude(draft, tier);
  }
  const errors = validateDraft(draft, areaContext, rule);

  function formatError(error: NonNullable<DraftErrors[FieldName]>): string {
    return t(`ruleEditor.errors.${error}`, {
      maxNameLength: MAX_RULE_NAME_LENGTH,
      minRadius: formatDistanceValue(MIN_RADIUS_KM),
      maxRadius: formatDistance(MAX_RADIUS_KM),
    });
  }

  function getErrorMessage(field: FieldName): string | null {
    const error = errors[field];
    return wasSubmitted && error ? formatError(error) : null;
  }

  async function submitDraft(): Promise<RuleInput | null> {
    const needsPosition = errors.area === 'nearMeMissing' && isNearMeAvailable;
    const userPosition = needsPosition ? await requestLocation() : areaContext.userPosition;
    const currentErrors = validateDraft(draft, { ...areaContext, userPosition }, rule);
    const invalidField = FIELD_NAMES.find(field => currentErrors[field]);
    const error = invalidField && currentErrors[invalidField];
    if (!error) {
      return toRuleInput(draft);
    }
    setWasSubmitted(true);
    if (invalidField === 'name' || invalidField === 'radius') {
      focusField(invalidField);
    } else {
      // The field has no text input to focus, and can be scrolled out of view.
      showToast({ message: formatError(error) });
    }
    return null;
  }

  return {
    draft,
    hasChanges: !shallow(draft, initialDraft),
    updateDraft: nextChanges => setChanges(current => ({ ...current, ...nextChanges })),
    getErrorMessage,
    getFieldProps: field => ({
      ref: getInputRef(field),
      errorMessage: getErrorMessage(field),
      returnKeyType: 'done',
    }),
    scrollViewProps,
    submitDraft,
  };
}
