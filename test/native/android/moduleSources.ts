import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MODULE_DIRECTORY = path.resolve(
  __dirname,
  '../../../modules/labour-bridge/android/src/main',
);
const KOTLIN_DIRECTORY = path.join(MODULE_DIRECTORY, 'java/app/albora/bridge');

export function readKotlinSource(file: string): string {
  return readFileSync(path.join(KOTLIN_DIRECTORY, file), 'utf8');
}

/** The concatenated text of the files under `directory` whose names end in `extension`. */
export function readSources(directory: string, extension: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(extension))
    .map((file) => readFileSync(path.join(directory, file), 'utf8'))
    .join('\n');
}

/** The first capture group of every match of `pattern`. */
export function getCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, capture = '']) => capture);
}
