import { type AndroidConfig, XML } from 'expo/config-plugins';
import JSZip from 'jszip';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listExpoAndroidProjects, listReactNativeAndroidProjects } from './autolinking';
import { readText } from './project';

/** Returns the manifests of a Gradle project: its own, and those of the archives in its libs/. */
async function readManifests(sourceDirectory: string): Promise<string[]> {
  const manifests: string[] = [];
  const manifestPath = join(sourceDirectory, 'src/main/AndroidManifest.xml');
  if (existsSync(manifestPath)) manifests.push(readText(manifestPath));
  const libraryDirectory = join(sourceDirectory, 'libs');
  if (!existsSync(libraryDirectory)) return manifests;
  for (const path of readdirSync(libraryDirectory, { recursive: true, encoding: 'utf8' })) {
    if (!path.endsWith('.aar')) continue;
    const archive = await JSZip.loadAsync(readFileSync(join(libraryDirectory, path)));
    for (const entry of archive.file(/^AndroidManifest\.xml$/)) {
      manifests.push(await entry.async('text'));
    }
  }
  return manifests;
}

/**
 * Returns the sorted permissions that remain once the manifests of the app and of every linked
 * library are merged. Libraries that Gradle downloads, such as Play Billing, are not included.
 */
export async function listMergedPermissions(projectDirectory: string): Promise<string[]> {
  const projects = [
    { sourceDir: join(projectDirectory, 'android/app') },
    ...listExpoAndroidProjects(projectDirectory),
    ...listReactNativeAndroidProjects(projectDirectory),
  ];
  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const { sourceDir } of projects) {
    for (const xml of await readManifests(sourceDir)) {
      const { manifest } = (await XML.parseXMLAsync(xml)) as AndroidConfig.Manifest.AndroidManifest;
      for (const { $: attributes } of manifest['uses-permission'] ?? []) {
        const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
        names.add(attributes['android:name'].replace('android.permission.', ''));
      }
    }
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}
