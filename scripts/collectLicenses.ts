import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';

interface Lockfile {
  packages: Record<string, { license?: string; dependencies?: Record<string, string> }>;
}

/** Packages that run only on a developer's computer or in a browser. Their subtrees are skipped. */
const EXCLUDED_PACKAGE_PATTERNS = [
  /^@(types|jest|testing-library|radix-ui)\//,
  /^(@babel\/(?!runtime$)|babel-|metro|jest-)/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-.*|metro|metro-config)$/,
  /^@expo\/(json-file|plist|prebuild-config|schema-utils|spawn-async)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@bacons\/xcode|expo-dev-client|expo-modules-autolinking|hermes-compiler)$/,
  /^(chalk|commander|glob|html2canvas|react-devtools-core|tinyglobby|vaul|ws|xml2js|yargs)$/,
];

/** By SPDX id. The license's text starts at `firstWords` in `filePath`, under node_modules. */
const LICENSE_SOURCES: Record<string, [name: string, filePath: string, firstWords: string]> = {
  'OFL-1.1': [
    'SIL Open Font License 1.1',
    '@expo-google-fonts/fraunces/LICENSE_FONT',
    'SIL OPEN FONT LICENSE',
  ],
  MIT: ['MIT License', 'react/LICENSE', 'Permission is hereby granted'],
  'Apache-2.0': ['Apache License 2.0', 'typescript/LICENSE.txt', 'Apache License'],
  'BSD-2-Clause': ['BSD 2-Clause License', 'css-select/LICENSE', 'Redistribution and use'],
  'BSD-3-Clause': ['BSD 3-Clause License', 'ieee754/LICENSE', 'Redistribution and use'],
  ISC: ['ISC License', 'inherits/LICENSE', 'Permission to use'],
  Zlib: ['zlib License', 'pako/lib/zlib/README', 'This software is provided'],
};

const LICENSES_WITHOUT_ATTRIBUTION = ['0BSD', 'CC0-1.0'];

/** Resolves `name` as Node does, from `directory` upwards. */
function resolvePackage(lockfile: Lockfile, directory: string, name: string): string {
  const candidate = posix.join(directory, 'node_modules', name);
  if (candidate in lockfile.packages) return candidate;
  if (directory === '.') throw new Error(`package-lock.json has no entry for ${name}`);
  return resolvePackage(lockfile, posix.dirname(directory), name);
}

function listRuntimeDirectories(lockfile: Lockfile): string[] {
  const directories = new Set(['']);
  // Iterating over a Set also visits the items that the loop adds.
  for (const directory of directories) {
    for (const name of Object.keys(lockfile.packages[directory]?.dependencies ?? {})) {
      if (EXCLUDED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(resolvePackage(lockfile, directory, name));
    }
  }
  directories.delete('');
  return [...directories];
}

/** Returns both sides of an SPDX `AND`, and the first side of an `OR`. */
function parseLicenseIds(expression: string): string[] {
  return expression.replace(/[()]| OR .*/g, '').split(' AND ');
}

function readCopyright(directory: string, licenseId: string): string {
  const isFontLicense = directory.includes('@expo-google-fonts') && licenseId !== 'MIT';
  const fileNamePattern = isFontLicense ? /^LICENSE_FONT$/ : /^licen[sc]e([.-]|$)/i;
  const fileName = readdirSync(directory).find((name) => fileNamePattern.test(name));
  if (!fileName) return '';
  const text = readFileSync(posix.join(directory, fileName), 'utf8');
  return [...new Set(text.match(/(?<=^#?)Copyright (?!Holder).*\S/gm))].join('\n');
}

function readLicenseText(filePath: string, firstWords: string): string {
  const text = readFileSync(posix.join('node_modules', filePath), 'utf8');
  const startIndex = text.indexOf(firstWords);
  if (startIndex < 0) throw new Error(`${filePath} does not contain "${firstWords}"`);
  return text
    .slice(startIndex)
    .split(/\n[\s-]*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

function listAttributions(lockfile: Lockfile, directory: string) {
  const packageName = directory.replace(/.*node_modules\//, '');
  return parseLicenseIds(lockfile.packages[directory]?.license ?? 'UNLICENSED')
    .filter((licenseId) => !LICENSES_WITHOUT_ATTRIBUTION.includes(licenseId))
    .map((licenseId) => {
      if (!(licenseId in LICENSE_SOURCES)) {
        throw new Error(`${packageName} has license ${licenseId}, which LICENSE_SOURCES lacks`);
      }
      return { packageName, licenseId, copyright: readCopyright(directory, licenseId) };
    });
}

/** Returns each license once, with its packages grouped by copyright notice. */
export function collectLicenses() {
  const lockfile = JSON.parse(readFileSync('package-lock.json', 'utf8')) as Lockfile;
  const attributions = listRuntimeDirectories(lockfile)
    .flatMap((directory) => listAttributions(lockfile, directory))
    .sort((first, second) => first.packageName.localeCompare(second.packageName, 'en'));

  return Object.entries(LICENSE_SOURCES).map(([id, [name, filePath, firstWords]]) => {
    const namesByCopyright = new Map<string, Set<string>>();
    for (const { packageName, licenseId, copyright } of attributions) {
      if (licenseId !== id) continue;
      const names = namesByCopyright.get(copyright) ?? new Set();
      namesByCopyright.set(copyright, names.add(packageName));
    }
    const notices = [...namesByCopyright].map(([copyright, names]) => ({
      packageNames: [...names],
      copyright,
    }));
    return { id, name, text: readLicenseText(filePath, firstWords), notices };
  });
}
