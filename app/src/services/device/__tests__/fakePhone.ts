/**
 * Stands in for react-native-blob-util, with the failures that its Java and Objective-C have.
 * jest.setup.js installs it.
 */
import { Platform } from 'react-native';

export const CACHE = '/data/My App/cache';
export const TMP = '/data/My App/tmp';

/** Path to content, or to null for a folder. */
const entries = new Map<string, string | null>();

const parentOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));

function makeFolder(path: string): void {
  if (path !== '') {
    entries.set(path, null);
    makeFolder(parentOf(path));
  }
}

export function putFile(path: string, content = 'content'): void {
  makeFolder(parentOf(path));
  entries.set(path, content);
}

export function contentOf(path: string): string | null | undefined {
  return entries.get(path);
}

export function allFiles(): string[] {
  return [...entries.keys()].filter(path => entries.get(path) !== null);
}

export function resetPhone(os: 'android' | 'ios'): void {
  jest.replaceProperty(Platform, 'OS', os);
  entries.clear();
  makeFolder(CACHE);
  if (os === 'ios') {
    makeFolder(TMP);
  }
}

export const blobUtil = {
  config: jest.fn(),
  wrap: (path: string): string => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { CacheDir: CACHE, DocumentDir: '/data/My App/Documents' },
    exists: async (path: string): Promise<boolean> => entries.has(path),
    mkdir: async (path: string): Promise<void> => {
      if (entries.has(path)) {
        throw new Error('EEXIST');
      }
      makeFolder(path);
    },
    writeFile: async (
      path: string,
      data: string,
      encoding: string,
    ): Promise<void> => putFile(path, `${encoding}:${data}`),
    ls: async (folder: string): Promise<string[]> => {
      if (!entries.has(folder)) {
        throw new Error('ENOENT');
      }
      return [...entries.keys()]
        .filter(path => parentOf(path) === folder)
        .map(path => path.slice(folder.length + 1));
    },
    mv: async (from: string, to: string): Promise<void> => {
      const content = entries.get(from);
      if (!content || !entries.has(parentOf(to)) || entries.has(to)) {
        throw new Error('mv failed');
      }
      entries.delete(from);
      entries.set(to, content);
    },
    unlink: async (target: string): Promise<void> => {
      if (!entries.has(target) && Platform.OS === 'android') {
        throw new Error('Failed to delete');
      }
      for (const path of [...entries.keys()]) {
        if (path === target || path.startsWith(`${target}/`)) {
          entries.delete(path);
        }
      }
    },
  },
};

/** Lets every promise that can already settle do so. */
export function settle(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Holds a native call until the test opens it. */
export function gate(): { opened: Promise<void>; open: () => void } {
  let open = (): void => undefined;
  const opened = new Promise<void>(resolve => {
    open = resolve;
  });
  return { opened, open };
}
