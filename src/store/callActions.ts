import { getDefaultEmergencyNumber } from '@/domain/emergencyNumber';
import { createCallUrl } from '@/domain/phoneNumber';
import { updateProfile } from '@/domain/profile';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import { showToast } from './toastActions';
import { updateData } from './updateData';

/** Hands `phoneNumber` to the dialler. Without one, shows the number to dial on another phone. */
export async function placeCall(runtime: Runtime, phoneNumber: string): Promise<void> {
  try {
    await runtime.services.links.openUrl(createCallUrl(phoneNumber));
  } catch {
    const t = selectTranslator(runtime.store.getState());
    showToast(runtime, t('help.call.failed', { phoneNumber }));
  }
}

/** The region's own number is stored as null, so that it follows a change of region. */
export function saveEmergencyNumber(runtime: Runtime, phoneNumber: string): void {
  const { regionCode } = runtime.store.getState().deviceSettings;
  const isDefault = phoneNumber === getDefaultEmergencyNumber(regionCode).phoneNumber;
  const emergencyNumber = isDefault ? null : phoneNumber;
  updateData(runtime, (data) => updateProfile(data, { emergencyNumber }));
}
