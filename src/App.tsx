import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '@/services/services';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

// The root layout hides the splash screen once the fonts and the stored data have loaded.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
