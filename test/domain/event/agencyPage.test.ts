import { getAgencyPageUrl } from '@/domain/event/agencyPage';

import { createReport } from '../../support/factories';

describe('getAgencyPageUrl', () => {
  it.each(['US', 'EU'])('accepts the page of a %s report', source => {
    const report = createReport({ source });

    expect(getAgencyPageUrl(report)).toBe(report.url);
  });

  it.each([
    null,
    'http://earthquake.usgs.gov/earthquakes/eventpage/us1',
    'tel:123',
    'https://example.com/earthquake.usgs.gov/',
    'https://earthquake.usgs.gov.example.com/',
    'https://earthquake.usgs.gov@example.com/',
    'https://www.seismicportal.eu/eventdetails.html?unid=1',
  ])('rejects %s for a USGS report', url => {
    expect(getAgencyPageUrl(createReport({ source: 'US', url }))).toBeNull();
  });
});
