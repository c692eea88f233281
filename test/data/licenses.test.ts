import { loadLicenses } from '@/data/licenses';

import { dependencies } from '../../package.json';

it('lists every runtime dependency', () => {
  const listedNames = loadLicenses().map(license => license.name);

  expect(Object.keys(dependencies).filter(name => !listedNames.includes(name))).toEqual([]);
});
