import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { toTimeOfDay, toWallClockUtc } from '@/domain/alerts/quietHours';
import type { TimePickerProps } from '@/services/services';
import { useTheme } from '@/theme/ThemeContext';

// The pickers exchange timestamps. In UTC, no time of day is skipped by a clock change.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

/** The system's own dialog. */
function AndroidTimePicker({
  timeOfDay,
  uses24HourClock,
  onConfirm,
  onCancel,
}: TimePickerProps): null {
  const { t } = useTranslation();
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  // The library's component reopens the dialog, at the initial time, whenever a callback changes.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      value: new Date(toWallClockUtc(timeOfDay)),
      is24Hour: uses24HourClock,
      // The default labels are in the phone's language, which can differ from the app's.
      positiveButton: { label: t('ruleEditor.quietHours.confirm') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => handleConfirm(toTimeOfDay(date.getTime())),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(PICKER_OPTIONS.mode);
    };
  }, [t, timeOfDay, uses24HourClock]);
  return null;
}

/** iOS supplies only the wheels, which follow the phone's clock style by themselves. */
function IosTimePicker({ title, timeOfDay, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const [value, setValue] = useState(() => new Date(toWallClockUtc(timeOfDay)));
  return (
    <Dialog
      title={title}
      confirmLabel={t('ruleEditor.quietHours.confirm')}
      onConfirm={() => onConfirm(toTimeOfDay(value.getTime()))}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...PICKER_OPTIONS}
        display="spinner"
        themeVariant={colorScheme}
        value={value}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.wheels}
        testID="time-wheels"
      />
    </Dialog>
  );
}

export function NativeTimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
