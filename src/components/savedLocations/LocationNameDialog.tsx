import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_LOCATION_NAME_LENGTH,
  MAX_SAVED_LOCATION_COUNT,
  normalizeLocationName,
} from '@/domain/savedLocation';
import { i18n } from '@/i18n/i18n';
import type { SavedLocationError } from '@/store/savedLocationsStore';

import { NameDialog } from '../ui/NameDialog';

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
  onSave,
  ...dialogProps
}: LocationNameDialogProps): ReactElement {
  const { t } = useTranslation();

  function saveName(text: string): string | null {
    const name = normalizeLocationName(text);
    const error = onSave(name);
    return error && formatLocationError(error, name);
  }

  return (
    <NameDialog
      label={t('savedLocations.nameDialog.field')}
      placeholder={t('savedLocations.nameDialog.placeholder')}
      selectTextOnFocus
      autoCapitalize="words"
      onSave={saveName}
      {...dialogProps}
    />
  );
}
