import { i18n } from './i18n';

/** The accessible name of a control, which says when it needs Pro. */
export function formatLockedLabel(label: string, isLocked: boolean): string {
  return isLocked ? i18n.t('common.lockedLabel', { label }) : label;
}
