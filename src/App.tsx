import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { logError } from '@/services/logError';
import type { Services } from '@/services/services';
import { FONT_ASSETS } from '@/theme/fonts';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

// The root layout hides the splash screen once the fonts and the stored data have loaded.
void preventAutoHideAsync();

// Starts before the router and storage, so that all three load together.
loadAsync(FONT_ASSETS).catch((error) => logError('Font loading', error));

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
