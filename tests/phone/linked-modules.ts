import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A package that autolinking compiles into the app, with the folder of one platform's sources. */
export interface LinkedModule {
  name: string;
  folder: string;
}

interface ExpoModules {
  modules: {
    packageName: string;
    projects?: { sourceDir: string }[];
    pods?: { podspecDir: string }[];
  }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { root: string; platforms: { android?: { sourceDir: string } } }>;
}

function autolink(command: string, platform: string): unknown {
  const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', args, { cwd: 'apps/app', encoding: 'utf8' }));
}

export function linkedModules(platform: 'android' | 'ios'): LinkedModule[] {
  const { modules } = autolink('resolve', platform === 'ios' ? 'apple' : platform) as ExpoModules;
  const { dependencies } = autolink('react-native-config', platform) as ReactNativeModules;
  return [
    ...modules.flatMap(({ packageName: name, projects = [], pods = [] }) => [
      ...projects.map(({ sourceDir }) => ({ name, folder: sourceDir })),
      ...pods.map(({ podspecDir }) => ({ name, folder: podspecDir })),
    ]),
    ...Object.entries(dependencies).map(([name, { root, platforms }]) => ({
      name,
      folder: platforms.android?.sourceDir ?? join(root, 'ios'),
    })),
  ];
}

/** The text of each of a module's files whose path matches, apart from its tests. */
export function sourcesOf({ folder }: LinkedModule, paths: RegExp): string[] {
  return (existsSync(folder) ? readdirSync(folder, { recursive: true, encoding: 'utf8' }) : [])
    .filter(
      (path) => paths.test(path) && !/(^|\/)(node_modules|Tests|test|androidTest)\//.test(path),
    )
    .map((path) => readFileSync(join(folder, path), 'utf8'));
}
