import licenses from '@/features/settings/licenses.json';

import { dependencies } from '../package.json';
import { collectLicenses } from './collectLicenses';

const packageNames = licenses.flatMap(({ notices }) =>
  notices.flatMap((notice) => notice.packageNames),
);

describe('licenses.json', () => {
  it('equals the output of `npm run generate:licenses`', () => {
    expect(licenses).toEqual(collectLicenses());
  });

  it('lists every direct dependency of a release build', () => {
    const missingNames = Object.keys(dependencies).filter((name) => !packageNames.includes(name));

    expect(missingNames).toEqual(['expo-dev-client']);
  });

  it.each(['Caveat', 'DM Sans', 'Fraunces'])('has the copyright of the font %s', (fontName) => {
    const fontLicense = licenses.find(({ id }) => id === 'OFL-1.1');

    expect(fontLicense?.notices.map(({ copyright }) => copyright)).toContainEqual(
      expect.stringContaining(`The ${fontName} Project Authors`),
    );
  });
});
