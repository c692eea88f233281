import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import type { AlertRule } from '@/domain/alerts/alertRule';
import { useRuleNameFormatter } from '@/hooks/alerts/useAreaContext';
import { useAppStore } from '@/hooks/useAppContext';

interface DeleteRuleButtonProps {
  rule: AlertRule;
  onDeleted: () => void;
}

export function DeleteRuleButton({ rule, onDeleted }: DeleteRuleButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteRule = useAppStore('alerts', state => state.deleteRule);
  const formatName = useRuleNameFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    deleteRule(rule.id);
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-2"
        label={t('ruleEditor.delete.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('ruleEditor.delete.title', { name: formatName(rule) })}
          message={t('ruleEditor.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
