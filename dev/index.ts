import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DevApp, servicesPromise } from './DevApp';

if (Platform.OS === 'android') {
  void servicesPromise.then(async (services) => {
    const { registerCommandTask } = await import('@/services/registerCommandTask');
    registerCommandTask(services);
  });
}
registerRootComponent(DevApp);
