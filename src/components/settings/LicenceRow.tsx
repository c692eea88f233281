import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { PackageLicence } from '@/data/licences';
import { radii } from '@/theme/tokens';

interface LicenceRowProps {
  licence: PackageLicence;
  isExpanded: boolean;
  onPress: () => void;
}

export function LicenceRow({ licence, isExpanded, onPress }: LicenceRowProps): ReactElement {
  const { t } = useTranslation();
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <>
      <Row
        aria-expanded={isExpanded}
        title={licence.name}
        subtitle={licence.spdxId}
        trailing={<Icon name={chevron} size={18} color="secondaryText" />}
        onPress={onPress}
      />
      {isExpanded && (
        <Card style={{ borderRadius: radii.inner }}>
          <AppText variant="caption" color="secondaryText">
            {licence.text ?? t('licences.missingText', { spdxId: licence.spdxId })}
          </AppText>
        </Card>
      )}
    </>
  );
}
