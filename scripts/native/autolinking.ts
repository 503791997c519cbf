import { runCommand } from './project';

interface AndroidProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

function runAutolinking(projectDirectory: string, subcommand: string, platform: string): unknown {
  const command = ['expo-modules-autolinking', subcommand, '--platform', platform, '--json'];
  return JSON.parse(runCommand(projectDirectory, command));
}

/** Returns the class name of each Expo module that CocoaPods links. */
export function listAppleModules(projectDirectory: string): string[] {
  const result = runAutolinking(projectDirectory, 'resolve', 'apple') as {
    modules: { modules: { class: string }[] }[];
  };
  return result.modules.flatMap(({ modules }) => modules.map((module) => module.class));
}

/** Returns the Gradle project of each linked Expo module. */
export function listExpoAndroidProjects(projectDirectory: string): AndroidProject[] {
  const result = runAutolinking(projectDirectory, 'resolve', 'android') as {
    modules: { projects?: AndroidProject[] }[];
  };
  return result.modules.flatMap(({ projects }) => projects ?? []);
}

/** Returns the Gradle project of each linked library that is not an Expo module. */
export function listReactNativeAndroidProjects(projectDirectory: string) {
  const result = runAutolinking(projectDirectory, 'react-native-config', 'android') as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } | null } }>;
  };
  return Object.values(result.dependencies).flatMap(({ platforms }) => platforms.android ?? []);
}
