import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import {
  MAX_LOCATION_NAME_LENGTH,
  MAX_SAVED_LOCATION_COUNT,
  normalizeLocationName,
} from '@/domain/savedLocation';
import { i18n } from '@/i18n/i18n';
import type { SavedLocationError } from '@/store/savedLocationsStore';

interface LocationNameDialogProps {
  title: string;
  /** Says which place is being named. */
  message: string;
  initialName: string;
  /** The dialog stays open, and shows the error, unless this returns null. */
  onSave: (name: string) => SavedLocationError | null;
  onClose: () => void;
}

export function formatLocationError(error: SavedLocationError, name: string): string {
  const limits = { limit: MAX_SAVED_LOCATION_COUNT, maxLength: MAX_LOCATION_NAME_LENGTH };
  return i18n.t(`savedLocations.errors.${error}`, { name, ...limits });
}

export function LocationNameDialog({
  title,
  message,
  initialName,
  onSave,
  onClose,
}: LocationNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialName);
  const [refusal, setRefusal] = useState<{ text: string; message: string }>();

  function saveName(): void {
    const name = normalizeLocationName(text);
    const error = onSave(name);
    if (error) {
      setRefusal({ text, message: formatLocationError(error, name) });
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      confirmLabel={t('common.save')}
      onConfirm={saveName}
      onCancel={onClose}
    >
      <TextField
        label={t('savedLocations.nameDialog.field')}
        placeholder={t('savedLocations.nameDialog.placeholder')}
        value={text}
        errorMessage={refusal?.text === text ? refusal.message : null}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </Dialog>
  );
}
