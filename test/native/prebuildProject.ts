import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, realpathSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from './findSourceFiles';

const COPIED_ENTRIES = [
  'app.config.js',
  'app.json',
  'package.json',
  'tsconfig.json',
  'app',
  'assets',
  'modules',
  'plugins',
  'scripts',
  'src',
  'targets',
];

/**
 * Runs `expo prebuild` in a temporary copy of the project, so the checkout stays clean.
 * Returns the copy's root directory, which the caller deletes.
 */
export function prebuildProject(
  platform: 'ios' | 'android',
  environment: Record<string, string> = {},
): string {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), `albora-${platform}-`)));
  for (const entry of COPIED_ENTRIES) {
    const source = path.join(PROJECT_ROOT, entry);
    if (!existsSync(source)) continue;
    cpSync(source, path.join(directory, entry), {
      recursive: true,
      filter: (file) => path.basename(file) !== '.build',
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: directory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1', ...environment },
      stdio: 'pipe',
    },
  );
  return directory;
}
