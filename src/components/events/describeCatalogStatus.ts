import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { CatalogStatus } from '@/domain/catalog/catalogStatus';
import { formatAge } from '@/i18n/timeFormat';

interface StatusDescription {
  icon: IconName;
  title: string;
  message?: string;
}

export function describeCatalogStatus(status: CatalogStatus, t: TFunction): StatusDescription {
  switch (status.kind) {
    case 'loading':
      return { icon: 'refresh-cw', title: t('globe.status.loading') };
    case 'updated':
      return { icon: 'radio', title: t('globe.status.updated', { age: formatAge(status.ageMs) }) };
    case 'partial':
      return {
        icon: 'alert-triangle',
        title: t('globe.status.updated', { age: formatAge(status.ageMs) }),
        message: t('globe.status.sourceDown', {
          agency: t(`common.agency.${status.failedSource}`),
        }),
      };
    case 'offline':
      return {
        icon: 'cloud-off',
        title: t('globe.status.offline'),
        message: t('globe.status.cacheAge', { age: formatAge(status.ageMs) }),
      };
    case 'error':
      return { icon: 'cloud-off', title: t('globe.status.error') };
  }
}
