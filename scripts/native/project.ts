import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

/** Maps each requirement to a function that throws when it is not met. */
export type Checks = Record<string, () => void | Promise<void>>;

export const ROOT_DIRECTORY = join(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'src',
  'targets',
];

export function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

/** Runs an installed package's executable and returns its standard output. */
export function runCommand(workingDirectory: string, command: string[]): string {
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Prebuilds a copy, because prebuild also writes to package.json and targets/. */
export function prebuildProject(projectDirectory: string): void {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(ROOT_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(ROOT_DIRECTORY, 'node_modules'), join(projectDirectory, 'node_modules'));
  runCommand(projectDirectory, ['expo', 'prebuild', '--no-install']);
}
