import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { findRulesUsingLocation } from '@/domain/alerts/alertRule';
import type { SavedLocation } from '@/domain/savedLocation';
import { useRuleNameFormatter } from '@/hooks/alerts/useAreaContext';
import { useAppStore } from '@/hooks/useAppContext';
import { joinList } from '@/i18n/textFormat';

interface LocationDeletion {
  /** Asks first when a rule uses the location. The deletion can be undone in either case. */
  requestDeletion: () => void;
  /** The caller renders it. */
  confirmationDialog: ReactNode;
}

export function useLocationDeletion({ id, name }: SavedLocation): LocationDeletion {
  const { t } = useTranslation();
  const formatRuleName = useRuleNameFormatter();
  const deleteLocation = useAppStore('savedLocations', state => state.deleteLocation);
  const showToast = useAppStore('toast', state => state.showToast);
  const rules = useAppStore('alerts', state => state.rules);
  const [isConfirming, setIsConfirming] = useState(false);
  const affectedRules = findRulesUsingLocation(rules, id);

  function deleteWithUndo(): void {
    setIsConfirming(false);
    const restoreLocation = deleteLocation(id);
    showToast({
      message: t('savedLocations.deleted', { name }),
      action: { label: t('savedLocations.undo'), onPress: restoreLocation },
    });
  }

  return {
    requestDeletion: affectedRules.length > 0 ? () => setIsConfirming(true) : deleteWithUndo,
    confirmationDialog: isConfirming && (
      <Dialog
        title={t('savedLocations.deleteTitle', { name })}
        message={t('savedLocations.deleteMessage', {
          count: affectedRules.length,
          ruleNames: joinList(
            affectedRules.map(rule => t('savedLocations.ruleName', { name: formatRuleName(rule) })),
          ),
        })}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteWithUndo}
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
}
