import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useOpenUrl } from '@/hooks/useOpenUrl';

const SECTIONS = [
  {
    key: 'earthquakes',
    sources: [
      { key: 'usgs', url: 'https://earthquake.usgs.gov' },
      { key: 'emsc', url: 'https://www.seismicportal.eu' },
    ],
  },
  {
    key: 'globe',
    sources: [
      { key: 'imagery', url: 'https://earthobservatory.nasa.gov' },
      { key: 'elevation', url: 'https://www.ncei.noaa.gov' },
      { key: 'plates', url: undefined },
      { key: 'font', url: 'https://github.com/rsms/inter' },
    ],
  },
  {
    key: 'places',
    sources: [
      { key: 'regions', url: 'https://www.naturalearthdata.com' },
      { key: 'cities', url: 'https://www.geonames.org' },
      { key: 'timeZones', url: 'https://www.openstreetmap.org/copyright' },
    ],
  },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const modelWritten = t('credits.modelWritten', { returnObjects: true });

  return (
    <ScrollScreen title={t('credits.title')} subtitle={t('credits.subtitle')}>
      {SECTIONS.map(section => (
        <Section key={section.key} title={t(`credits.section.${section.key}`)}>
          <RowGroup>
            {section.sources.map(({ key, url }) => {
              const { name, usage, license } = t(`credits.source.${key}`, { returnObjects: true });
              return (
                <Row
                  key={key}
                  role={url && 'link'}
                  title={name}
                  subtitle={`${usage}\n${license}`}
                  trailing={url && <Icon name="external-link" size={16} color="secondaryText" />}
                  onPress={url && (() => openUrl(url))}
                />
              );
            })}
          </RowGroup>
        </Section>
      ))}
      <Section title={modelWritten.title} footnote={modelWritten.footnote}>
        <RowGroup>
          <Row {...modelWritten.faults} />
          <Row {...modelWritten.boundaryLabels} />
          <Row {...modelWritten.regionBoxes} />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
