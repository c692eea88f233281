import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import type { TimePickerProps } from '@/services/services';
import { useTheme } from '@/theme/ThemeContext';

const INPUT_STYLE = {
  padding: 12,
  border: '1px solid gray',
  borderRadius: 16,
  font: '22px system-ui',
};

/** Stands in for the system's time picker with the browser's. */
export function BrowserTimePicker({
  title,
  timeOfDay,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const [value, setValue] = useState(timeOfDay);
  return (
    <Dialog
      title={title}
      confirmLabel={t('ruleEditor.quietHours.confirm')}
      onConfirm={() => onConfirm(value || timeOfDay)}
      onCancel={onCancel}
    >
      <input
        type="time"
        aria-label={title}
        value={value}
        onChange={event => setValue(event.target.value)}
        style={{ ...INPUT_STYLE, colorScheme }}
      />
    </Dialog>
  );
}
