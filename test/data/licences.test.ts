import { loadLicences } from '@/data/licences';

import { dependencies } from '../../package.json';

it('lists every runtime dependency', () => {
  const listedNames = loadLicences().map(licence => licence.name);

  expect(Object.keys(dependencies).filter(name => !listedNames.includes(name))).toEqual([]);
});
