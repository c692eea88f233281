import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useServices, useStores } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

/** The archive's size in Settings, with Clear. */
export function ArchiveStorageSection(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { archiveStorage, logError } = useServices();
  const { archive, toast } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const {
    data: byteCount = 0,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['archiveSize'],
    queryFn: () => archiveStorage.getByteCount(),
    gcTime: 0,
  });
  const megabytes = formatNumber(Math.max(MIN_SHOWN_MEGABYTES, byteCount / BYTES_PER_MEGABYTE), 1);
  const sizeText =
    byteCount > 0 ? t('archive.storage.size', { megabytes }) : t('archive.storage.empty');

  async function clearArchive(): Promise<void> {
    setIsConfirming(false);
    try {
      await archive.getState().clearArchive();
    } catch (error) {
      logError('Clearing the archive failed', error);
      toast.getState().showToast({ message: t('archive.storage.clearFailed') });
    }
    await refetch();
  }

  return (
    <Section title={t('archive.storage.section')}>
      <RowGroup>
        <Row
          icon="archive"
          title={t('archive.storage.title')}
          subtitle={isPending ? t('common.loading') : sizeText}
          trailing={
            byteCount > 0 && (
              <Button label={t('common.clear')} onPress={() => setIsConfirming(true)} />
            )
          }
        />
      </RowGroup>
      {isConfirming && (
        <Dialog
          title={t('archive.storage.clearTitle')}
          message={t('archive.storage.clearMessage')}
          confirmLabel={t('common.clear')}
          isDestructive
          onConfirm={clearArchive}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
