import { logError } from '@/services/logError';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import { showToast } from './toastActions';

export function openAppSettings(runtime: Runtime): void {
  runtime.services.links.openSettings().catch((error) => reportSettingsError(runtime, error));
}

export function openExactAlarmSettings(runtime: Runtime): void {
  runtime.services.nativeBridge
    .openExactAlarmSettings()
    .catch((error) => reportSettingsError(runtime, error));
}

function reportSettingsError(runtime: Runtime, error: unknown): void {
  logError('System settings', error);
  showToast(runtime, selectTranslator(runtime.store.getState())('common.openSettingsFailed'));
}
