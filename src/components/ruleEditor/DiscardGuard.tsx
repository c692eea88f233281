import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';

/** Asks before the back button, the back gesture or Android's back key closes the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // iOS cannot present a dialog from a screen that a sheet covers.
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction || !isFocused) {
    return null;
  }
  return (
    <Dialog
      title={t('ruleEditor.discard.title')}
      message={t('ruleEditor.discard.message')}
      confirmLabel={t('ruleEditor.discard.confirm')}
      cancelLabel={t('ruleEditor.discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
