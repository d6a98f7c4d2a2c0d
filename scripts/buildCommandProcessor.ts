import path from 'node:path';
import { buildSync } from 'esbuild';

/** The script that iOS evaluates in JavaScriptCore. It defines the global `AlboraProcessor`. */
export function buildCommandProcessor(): string {
  const { outputFiles } = buildSync({
    absWorkingDir: path.resolve(__dirname, '..'),
    entryPoints: ['src/background/bundleEntry.ts'],
    bundle: true,
    format: 'iife',
    globalName: 'AlboraProcessor',
    target: 'es2020',
    minify: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
