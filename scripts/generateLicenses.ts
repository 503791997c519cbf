import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

import { collectLicenses } from './collectLicenses';

const OUTPUT_PATH = 'src/features/settings/licenses.json';

async function generateLicenses() {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(collectLicenses()), options));
}

void generateLicenses();
