/** Exports the iOS and Android bundles, and fails when either holds a module from dev tooling. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/production';
const TOOLING_PATH = /^\/?(dev|test|e2e|scripts)\/|\.test\.tsx?$/;

execSync(
  `npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  },
);

for (const platform of ['ios', 'android']) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources: string[] = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')).sources);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const toolingSources = sources.filter((source) => TOOLING_PATH.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${toolingSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, e2e/ or scripts/`);
}
