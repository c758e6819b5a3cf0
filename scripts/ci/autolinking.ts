import { execFileSync } from 'node:child_process';

interface ExpoModules {
  modules: {
    /** Android. */
    projects?: { sourceDir: string; modules: { classifier: string }[] }[];
    /** Apple. */
    modules?: { class: string }[];
  }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

/** Runs the command that Gradle and CocoaPods use to find native code. */
function runAutolinking<Result>(
  projectDirectory: string,
  command: string,
  platform: string,
): Result {
  const commandLine = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', commandLine, { cwd: projectDirectory, encoding: 'utf8' }));
}

export function listAppleModuleClasses(projectDirectory: string): string[] {
  return runAutolinking<ExpoModules>(projectDirectory, 'resolve', 'apple')
    .modules.flatMap(({ modules = [] }) => modules)
    .map((module) => module.class);
}

export function resolveAndroidLibraries(projectDirectory: string) {
  const expoProjects = runAutolinking<ExpoModules>(
    projectDirectory,
    'resolve',
    'android',
  ).modules.flatMap(({ projects = [] }) => projects);
  const { dependencies } = runAutolinking<ReactNativeConfig>(
    projectDirectory,
    'react-native-config',
    'android',
  );
  const reactNativeProjects = Object.values(dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );

  return {
    moduleClasses: expoProjects
      .flatMap(({ modules }) => modules)
      .map(({ classifier }) => classifier),
    sourceDirectories: [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir),
  };
}
