import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { MAGNITUDE_SCALE, parseMagnitudeRange, type MagnitudeRange } from '@/domain/filters/filter';
import {
  validateMagnitudeRange,
  type MagnitudeRangeError,
} from '@/domain/filters/filterValidation';
import { MAX_SCALE_MAGNITUDE, MIN_MAGNITUDE } from '@/domain/magnitude';
import { FREE_MIN_FILTER_MAGNITUDE, getLockedFilterFeature } from '@/domain/tiers';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { formatScaleMagnitude } from '@/i18n/filterFormat';
import { spacing } from '@/theme/tokens';

type DialogError = MagnitudeRangeError | 'magnitudeLocked';

interface MagnitudeDialogProps {
  range: MagnitudeRange;
  onConfirm: (range: MagnitudeRange) => void;
  onClose: () => void;
}

/** Takes exact values, as an alternative to dragging the slider. */
export function MagnitudeDialog({ range, onConfirm, onClose }: MagnitudeDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { tier } = useProAccess();
  const [texts, setTexts] = useState({
    minimum: formatters.formatMagnitude(range.magMin),
    maximum: range.magMax === null ? '' : formatters.formatMagnitude(range.magMax),
  });
  const [error, setError] = useState<DialogError | null>(null);

  function updateTexts(changes: Partial<typeof texts>): void {
    setTexts({ ...texts, ...changes });
    setError(null);
  }

  function formatError(kind: DialogError): string {
    const { step } = MAGNITUDE_SCALE;
    const bounds =
      kind === 'magnitudeLocked'
        ? [MIN_MAGNITUDE + step, FREE_MIN_FILTER_MAGNITUDE - step]
        : [MIN_MAGNITUDE, MAX_SCALE_MAGNITUDE - step];
    const [from, to] = bounds.map(formatters.formatMagnitude);
    return t(`filters.errors.${kind}`, { from, to });
  }

  function handleConfirm(): void {
    const typedRange = parseMagnitudeRange(texts.minimum, texts.maximum);
    const rangeError = validateMagnitudeRange(typedRange);
    if (rangeError) {
      setError(rangeError);
    } else if (getLockedFilterFeature(tier, typedRange)) {
      setError('magnitudeLocked');
    } else {
      onConfirm(typedRange);
      onClose();
    }
  }

  return (
    <Dialog
      title={t('filters.magnitude.title')}
      confirmLabel={t('filters.apply')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <View style={styles.fields}>
        <View style={styles.field}>
          <TextField
            label={t('filters.magnitude.minimumField')}
            placeholder={formatScaleMagnitude(MIN_MAGNITUDE, formatters)}
            value={texts.minimum}
            inputMode="decimal"
            autoFocus
            selectTextOnFocus
            onChangeText={minimum => updateTexts({ minimum })}
          />
        </View>
        <View style={styles.field}>
          <TextField
            label={t('filters.magnitude.maximumField')}
            placeholder={formatScaleMagnitude(MAX_SCALE_MAGNITUDE, formatters)}
            value={texts.maximum}
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={maximum => updateTexts({ maximum })}
          />
        </View>
      </View>
      {error && <FieldError message={formatError(error)} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
