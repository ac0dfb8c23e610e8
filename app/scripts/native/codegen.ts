import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP, PLATFORMS, runReactNative, type Platform } from '../workspace';
import { nativeLibraries } from './libraries';

function generatedNames(platform: Platform): string[] {
  const output = mkdtempSync(path.join(tmpdir(), 'exam-results-codegen-'));
  try {
    runReactNative('scripts/generate-codegen-artifacts.js', [
      ...['--path', APP],
      ...['--targetPlatform', platform],
      ...['--outputPath', output],
      '--forceOutputPath',
    ]);
    return readdirSync(output, { recursive: true, encoding: 'utf8' }).map(
      file => path.parse(file).name,
    );
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}

export function checkCodegen(): string[] {
  const libraries = nativeLibraries();
  return PLATFORMS.flatMap(platform => {
    const generated = generatedNames(platform);
    return libraries
      .filter(({ specName }) => specName && !generated.includes(specName))
      .map(({ name }) => `no ${platform} code was generated for ${name}`);
  });
}
