import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenceRow } from '@/components/settings/LicenceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { loadLicences } from '@/data/licences';
import { useScreenScroll } from '@/hooks/useScreenScroll';
import { spacing } from '@/theme/tokens';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTitleHidden, scrollProps } = useScreenScroll();
  const [isExpandedByName, setIsExpandedByName] = useState<Record<string, boolean>>({});
  const licences = loadLicences();
  const title = t('licences.title');

  function toggleLicence(name: string): void {
    setIsExpandedByName(previous => ({ ...previous, [name]: !previous[name] }));
  }

  return (
    <Screen barTitle={isTitleHidden ? title : undefined}>
      <FlashList
        {...scrollProps}
        data={licences}
        extraData={isExpandedByName}
        keyExtractor={licence => licence.name}
        ListHeaderComponent={
          <ScreenTitle
            title={title}
            subtitle={t('licences.subtitle', { count: licences.length })}
          />
        }
        ListHeaderComponentStyle={{ paddingBottom: spacing.xl }}
        renderItem={({ item, index }) => (
          <RowGroup isStart={index === 0} isEnd={index === licences.length - 1}>
            <LicenceRow
              licence={item}
              isExpanded={isExpandedByName[item.name] ?? false}
              onPress={() => toggleLicence(item.name)}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
