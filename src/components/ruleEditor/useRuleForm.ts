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
import {
  createDraft,
  toRuleInput,
  validateDraft,
  type DraftErrors,
  type RuleDraft,
} from '@/domain/alerts/ruleDraft';
import { useAreaContext } from '@/hooks/alerts/useAreaContext';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';

import { useFieldFocus } from './useFieldFocus';

type FieldName = keyof DraftErrors;

/** From top to bottom. */
const FIELD_NAMES: FieldName[] = ['name', 'area', 'radius', 'quietStart', 'quietEnd'];

export interface RuleForm {
  draft: RuleDraft;
  hasChanges: boolean;
  updateDraft: (changes: Partial<RuleDraft>) => void;
  /** Null until the first attempt to save. */
  getErrorMessage: (field: FieldName) => string | null;
  getFieldProps: (field: FieldName) => Partial<TextFieldProps>;
  scrollViewProps: ComponentProps<typeof ScrollView>;
  /** Calls `onValid`, or shows the errors and moves the focus to the first. */
  submitDraft: (onValid: (input: RuleInput) => void) => void;
}

/** The state of the editor for `rule`, or for a new rule when it is undefined. */
export function useRuleForm(rule: AlertRule | undefined): RuleForm {
  const { t } = useTranslation();
  const { formatDistance, formatDistanceValue } = useFormatters();
  const showToast = useAppStore('toast', state => state.showToast);
  const units = useSetting('units');
  const areaContext = useAreaContext();
  const [initialDraft] = useState(() =>
    createDraft(rule ?? { areaType: areaContext.userPosition ? 'nearMe' : 'anywhere' }, units),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { scrollViewProps, getInputRef, focusField } = useFieldFocus();
  const errors = validateDraft(draft, areaContext);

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

  function submitDraft(onValid: (input: RuleInput) => void): void {
    setWasSubmitted(true);
    const invalidField = FIELD_NAMES.find(field => errors[field]);
    if (!invalidField) {
      onValid(toRuleInput(draft));
    } else if (invalidField === 'area' && errors.area) {
      // The area has no text input to focus, and can be scrolled out of view.
      showToast({ message: formatError(errors.area) });
    } else {
      focusField(invalidField);
    }
  }

  return {
    draft,
    hasChanges: !shallow(draft, initialDraft),
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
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
