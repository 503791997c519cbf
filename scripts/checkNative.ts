// Generates both native projects and release bundles in a temporary directory, and checks them.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createAndroidChecks } from './native/androidChecks';
import { createBundleChecks, exportBundles } from './native/bundleChecks';
import { createIosChecks } from './native/iosChecks';
import { type Checks, prebuildProject } from './native/project';

async function runChecks(subject: string, checks: Checks): Promise<void> {
  console.log(subject);
  for (const [requirement, runCheck] of Object.entries(checks)) {
    try {
      await runCheck();
      console.log(`  ✓ ${requirement}`);
    } catch (error) {
      console.error(`  ✗ ${requirement}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

async function checkNative(temporaryDirectory: string): Promise<void> {
  const projectDirectory = join(temporaryDirectory, 'project');
  prebuildProject(projectDirectory);
  await runChecks('The Android project', createAndroidChecks(projectDirectory));
  await runChecks('The iOS project', createIosChecks(projectDirectory));

  const outputDirectory = join(temporaryDirectory, 'export');
  exportBundles(outputDirectory);
  await runChecks('The release bundles', createBundleChecks(outputDirectory));
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'check-native-'));
void checkNative(temporaryDirectory).finally(() => rmSync(temporaryDirectory, { recursive: true }));
