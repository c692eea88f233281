import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenseRow } from '@/components/settings/LicenseRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { loadLicenses } from '@/data/licenses';
import { useScreenScroll } from '@/hooks/layout/useScreenScroll';
import { spacing } from '@/theme/tokens';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isTitleHidden, scrollProps } = useScreenScroll();
  const [isExpandedByName, setIsExpandedByName] = useState<Record<string, boolean>>({});
  const licenses = loadLicenses();
  const title = t('licenses.title');

  function toggleLicense(name: string): void {
    setIsExpandedByName(previous => ({ ...previous, [name]: !previous[name] }));
  }

  return (
    <Screen barTitle={isTitleHidden ? title : undefined}>
      <FlashList
        {...scrollProps}
        data={licenses}
        extraData={isExpandedByName}
        keyExtractor={license => license.name}
        ListHeaderComponent={
          <ScreenTitle
            title={title}
            subtitle={t('licenses.subtitle', { count: licenses.length })}
          />
        }
        ListHeaderComponentStyle={{ paddingBottom: spacing.xl }}
        renderItem={({ item, index }) => (
          <RowGroup isStart={index === 0} isEnd={index === licenses.length - 1}>
            <LicenseRow
              license={item}
              isExpanded={isExpandedByName[item.name] ?? false}
              onPress={() => toggleLicense(item.name)}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
