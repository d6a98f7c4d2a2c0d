import { createCallUrl } from '@/domain/phoneNumber';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import { showToast } from './toastActions';

/** Hands `phoneNumber` to the dialler. Without one, shows the number to dial on another phone. */
export async function placeCall(runtime: Runtime, phoneNumber: string): Promise<void> {
  try {
    await runtime.services.links.openUrl(createCallUrl(phoneNumber));
  } catch {
    const t = selectTranslator(runtime.store.getState());
    showToast(runtime, t('help.call.failed', { phoneNumber }));
  }
}
