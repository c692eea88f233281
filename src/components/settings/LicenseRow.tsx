import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { PackageLicense } from '@/data/licenses';
import { radii } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

interface LicenseRowProps {
  license: PackageLicense;
  isExpanded: boolean;
  onPress: () => void;
}

export function LicenseRow({ license, isExpanded, onPress }: LicenseRowProps): ReactElement {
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
