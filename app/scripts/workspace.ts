import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const APP = path.resolve(__dirname, '..');

/** Installed packages, at the place where the Gradle files expect them. */
export function inPackages(...parts: string[]): string {
  return path.join(APP, '..', 'node_modules', ...parts);
}

export function readText(file: string): string {
  return readFileSync(path.resolve(APP, file), 'utf8');
}

/** The first group of every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1] ?? '');
}

/** Runs one of React Native's own scripts in the app's folder and returns its output. */
export function runReactNative(
  script: string,
  args: string[],
  env: NodeJS.ProcessEnv = {},
): string {
  const { status, stdout } = spawnSync(
    process.execPath,
    [inPackages('react-native', script), ...args],
    {
      cwd: APP,
      env: { ...process.env, ...env },
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) {
    throw new Error(`react-native/${script} failed.\n${stdout}`);
  }
  return stdout;
}
