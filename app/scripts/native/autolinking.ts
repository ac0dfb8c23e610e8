import { PLATFORMS, runReactNative, type Platform } from '../workspace';
import { nativeLibraries } from './libraries';

type ByPlatform = Partial<Record<Platform, object | null>>;

interface Config {
  project: ByPlatform;
  dependencies: Record<string, { platforms: ByPlatform }>;
}

/** Reads the same report that Gradle and CocoaPods link from. */
export function checkAutolinking(): string[] {
  const config = JSON.parse(runReactNative('cli.js', ['config'])) as Config;
  const libraries = nativeLibraries();
  return PLATFORMS.flatMap(platform => [
    ...(config.project[platform] ? [] : [`no ${platform} project was found`]),
    ...libraries
      .filter(({ name }) => !config.dependencies[name]?.platforms[platform])
      .map(({ name }) => `${name} is not linked on ${platform}`),
  ]);
}
