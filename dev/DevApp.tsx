import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { App } from '@/App';
import type { Services } from '@/services/services';
import { createDevServices } from './createDevServices';
import { createFakes, type Fakes } from './createFakes';
import { DevPanelHandle } from './panel/DevPanelHandle';
import { takePreviewOptions } from './previewOptions';
import { loadScenario } from './scenarios/loadScenario';

declare global {
  /** The stand-ins, for end-to-end tests and the browser console. */
  var alboraFakes: Fakes;
}

const fakes = createFakes(AsyncStorage);
globalThis.alboraFakes = fakes;

const previewOptions = takePreviewOptions();

export const servicesPromise = createDevServices(fakes).then(async (services) => {
  if (previewOptions) await loadScenario(services, fakes, previewOptions);
  return services;
});

export function DevApp() {
  const [services, setServices] = useState<Services | null>(null);
  const [launchCount, setLaunchCount] = useState(0);
  useEffect(() => void servicesPromise.then(setServices), []);
  if (!services) return null;
  return (
    <>
      <App key={launchCount} services={services} />
      <DevPanelHandle
        services={services}
        fakes={fakes}
        onRelaunch={() => setLaunchCount((count) => count + 1)}
      />
    </>
  );
}
