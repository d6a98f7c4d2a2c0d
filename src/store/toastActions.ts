import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import type { DataUpdate } from './state';
import { updateData } from './updateData';

export function showToast({ store }: Runtime, message: string): void {
  store.setState({ toast: { message } });
}

/** Offers `undo` for as long as the toast shows. */
export function showUndoToast(runtime: Runtime, message: string, undo: DataUpdate): void {
  const label = selectTranslator(runtime.store.getState())('common.undo');
  const onPress = () => updateData(runtime, undo, { toast: null });
  runtime.store.setState({ toast: { message, action: { label, onPress } } });
}
