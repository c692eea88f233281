import { i18n } from './i18n';

/** Joins the non-empty `parts` with a middle dot. Each part is a phrase that stands alone. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Home, Work". Hermes has no Intl.ListFormat. */
export function joinList(items: readonly string[]): string {
  return items.join(i18n.t('formats.listSeparator'));
}

/** The accessible name of a control, which says when it needs Pro. */
export function formatLockedLabel(label: string, isLocked: boolean): string {
  return isLocked ? i18n.t('common.lockedLabel', { label }) : label;
}
