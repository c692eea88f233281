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
      { key: 'coastline', url: 'https://www.openstreetmap.org/copyright' },
      { key: 'naturalEarth', url: 'https://www.naturalearthdata.com' },
      { key: 'elevation', url: 'https://www.ncei.noaa.gov' },
      { key: 'hillshade', url: 'https://github.com/matplotlib/basemap' },
      { key: 'plates', url: undefined },
      { key: 'slabs', url: undefined },
      { key: 'fonts', url: 'https://openfontlicense.org' },
    ],
  },
  {
    key: 'places',
    sources: [
      { key: 'towns', url: 'https://www.geonames.org' },
      { key: 'countryNames', url: 'https://cldr.unicode.org' },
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
        <Section
          key={section.key}
          title={t(`credits.section.${section.key}`)}
          footnote={section.key === 'globe' ? t('credits.mapFootnote') : undefined}
        >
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
          <Row {...modelWritten.zones} />
          <Row {...modelWritten.translations} />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
