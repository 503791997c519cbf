import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import { type Checks, readText, ROOT_DIRECTORY, runCommand } from './project';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_ANDROID_BYTE_COUNT = 8_000_000;

/** Source maps give each path from the project's root, with a leading slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

export function exportBundles(outputDirectory: string): void {
  runCommand(ROOT_DIRECTORY, [
    ...['expo', 'export', '--source-maps', '--max-workers', '2', '--output-dir', outputDirectory],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ]);
}

export function createBundleChecks(outputDirectory: string): Checks {
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json')) as ExportMetadata;

  function listSources(platform: Platform): string[] {
    const sourceMap = readText(outputDirectory, `${fileMetadata[platform].bundle}.map`);
    return (JSON.parse(sourceMap) as { sources: string[] }).sources;
  }

  const { bundle, assets } = fileMetadata.android;
  const byteCount = [...new Set([bundle, ...assets.map(({ path }) => path)])].reduce(
    (sum, path) => sum + statSync(join(outputDirectory, path)).size,
    0,
  );
  const sizeDescription = `${byteCount.toLocaleString('en')} of ${MAX_ANDROID_BYTE_COUNT.toLocaleString('en')} bytes`;

  return {
    'hold the store billing module': () => {
      for (const platform of PLATFORMS) {
        const hasBilling = listSources(platform).includes('/modules/store-billing/index.ts');
        assert.ok(hasBilling, `The ${platform} bundle lacks modules/store-billing`);
      }
    },

    'hold no development or test file': () => {
      const sources = PLATFORMS.flatMap(listSources);
      assert.deepEqual(
        sources.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path)),
        [],
      );
    },

    [`keep Android’s bytecode and assets within the limit: ${sizeDescription}`]: () => {
      assert.ok(byteCount <= MAX_ANDROID_BYTE_COUNT, `The export has ${sizeDescription}`);
    },
  };
}
