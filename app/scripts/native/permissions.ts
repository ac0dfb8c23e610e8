import { existsSync } from 'node:fs';
import path from 'node:path';
import { captures, readText } from '../workspace';
import { nativeLibraries } from './libraries';

function permissionsIn(manifest: string): string[] {
  return captures(
    readText(manifest),
    /<uses-permission\s+android:name="([^"]+)"/g,
  );
}

/** Android merges the libraries' permissions into the app's, so each needs a decision there. */
export function checkPermissions(): string[] {
  const decided = permissionsIn('android/app/src/main/AndroidManifest.xml');
  return nativeLibraries().flatMap(({ name, folder }) => {
    const manifest = path.join(folder, 'android/src/main/AndroidManifest.xml');
    return (existsSync(manifest) ? permissionsIn(manifest) : [])
      .filter(permission => !decided.includes(permission))
      .map(
        permission =>
          `${name} adds ${permission}: declare or remove it in the app's manifest`,
      );
  });
}
