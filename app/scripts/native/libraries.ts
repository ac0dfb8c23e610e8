import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { APP, inPackages, readText } from '../workspace';

interface Manifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

interface NativeLibrary {
  name: string;
  folder: string;
  /** The name of its generated code, for a library that has any. */
  specName: string | undefined;
}

function manifestIn(folder: string): Manifest {
  return JSON.parse(readText(path.join(folder, 'package.json'))) as Manifest;
}

function folderOf(name: string): string {
  const nested = path.join(APP, 'node_modules', name);
  return existsSync(nested) ? nested : inPackages(name);
}

function hasNativeCode(folder: string): boolean {
  return (
    existsSync(path.join(folder, 'android', 'build.gradle')) ||
    readdirSync(folder).some(file => file.endsWith('.podspec'))
  );
}

/** Found from the packages' own files, so that autolinking has something to be compared with. */
export function nativeLibraries(): NativeLibrary[] {
  return Object.keys(manifestIn(APP).dependencies ?? {})
    .filter(name => name !== 'react-native')
    .map(name => ({ name, folder: folderOf(name) }))
    .filter(({ folder }) => hasNativeCode(folder))
    .map(library => ({
      ...library,
      specName: manifestIn(library.folder).codegenConfig?.name,
    }));
}
