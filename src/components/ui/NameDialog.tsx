import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { TextField, type TextFieldProps } from './TextField';

interface NameDialogProps extends TextFieldProps {
  title: string;
  /** Says what is being named. */
  message: string;
  initialName?: string;
  /** Returns the message of an error, which keeps the dialog open, or else null. */
  onSave: (name: string) => string | null;
  onClose: () => void;
}

export function NameDialog({
  title,
  message,
  initialName = '',
  onSave,
  onClose,
  ...fieldProps
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [refusal, setRefusal] = useState<{ name: string; errorMessage: string }>();

  function saveName(): void {
    const errorMessage = onSave(name);
    if (errorMessage) {
      setRefusal({ name, errorMessage });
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
        value={name}
        errorMessage={refusal?.name === name ? refusal.errorMessage : null}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={saveName}
        {...fieldProps}
      />
    </Dialog>
  );
}
