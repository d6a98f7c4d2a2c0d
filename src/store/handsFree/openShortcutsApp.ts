import type { Runtime } from '../runtime';
import { selectTranslator } from '../selectors';
import { showToast } from '../toastActions';

/** iOS only. The user can delete the Shortcuts app, in which case a toast says where to get it. */
export async function openShortcutsApp(runtime: Runtime): Promise<void> {
  try {
    await runtime.services.links.openUrl('shortcuts://');
  } catch {
    showToast(runtime, selectTranslator(runtime.store.getState())('shortcuts.personal.openFailed'));
  }
}
