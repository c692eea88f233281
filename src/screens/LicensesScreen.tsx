import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { PackageLicense } from '@/data/licenses';
import { loadLicenses } from '@/data/licenses';
import { useScreenScroll } from '@/hooks/layout/useScreenScroll';
import { radii, spacing } from '@/theme/tokens';

interface LicenseRowProps {
  license: PackageLicense;
  isExpanded: boolean;
  onPress: () => void;
}

function LicenseRow({ license, isExpanded, onPress }: LicenseRowProps): ReactElement {
  const { t } = useTranslation();
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <>
      <Row
        aria-expanded={isExpanded}
        title={license.name}
        subtitle={license.spdxId}
        trailing={<Icon name={chevron} size={18} color="secondaryText" />}
        onPress={onPress}
      />
      {isExpanded && (
        <Card style={{ borderRadius: radii.inner }}>
          <Caption>{license.text ?? t('licenses.missingText', { spdxId: license.spdxId })}</Caption>
        </Card>
      )}
    </>
  );
}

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
