import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const IGNORED_NAME = /^(\..*|node_modules|dist|build|Generated)$/;
const PREBUILD_DIRECTORIES = ['ios', 'android'];

/** The paths, relative to the project root, of the source files that end in `extension`. */
export function findSourceFiles(extension: string, directory = ''): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), { withFileTypes: true }).flatMap(
    (entry) => {
      const entryPath = path.posix.join(directory, entry.name);
      if (IGNORED_NAME.test(entry.name) || PREBUILD_DIRECTORIES.includes(entryPath)) return [];
      if (entry.isDirectory()) return findSourceFiles(extension, entryPath);
      return entry.name.endsWith(extension) ? [entryPath] : [];
    },
  );
}

export function readSourceFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}
