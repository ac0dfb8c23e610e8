import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { APP, PLATFORMS, runReactNative, type Platform } from '../workspace';
import { nativeLibraries } from './libraries';

function generatedNames(platform: Platform): string[] {
  const scratch = mkdtempSync(path.join(tmpdir(), 'exam-results-codegen-'));
  const output = path.join(scratch, 'output');
  try {
    runReactNative(
      'scripts/generate-codegen-artifacts.js',
      [
        ...['--path', APP],
        ...['--targetPlatform', platform],
        ...['--outputPath', output],
        '--forceOutputPath',
      ],
      // Codegen leaves a folder for each library in the temporary folder.
      { TMPDIR: scratch, TEMP: scratch },
    );
    return readdirSync(output, { recursive: true, encoding: 'utf8' }).map(
      file => path.parse(file).name,
    );
  } finally {
    rmSync(scratch, { recursive: true, force: true });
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
