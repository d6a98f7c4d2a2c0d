import type { Unsubscribe } from '@/services/types';
import type { Runtime } from '../runtime';
import { selectIsStillGoing, selectTranslator } from '../selectors';
import type { AppState } from '../state';
import { speakReply, updateHandsFree } from './actions';
import { startListener } from './startListener';

/** Listens while hands-free mode or a dry run is on and the app is in the foreground. */
export function startHandsFreeSync(runtime: Runtime): Unsubscribe {
  let listenerKey: string | null = null;
  let stopListener: Unsubscribe | undefined;

  function syncListener(state: AppState) {
    const key = selectListenerKey(state);
    if (key === listenerKey) return;
    listenerKey = key;
    stopListener?.();
    stopListener = key === null ? undefined : startListener(runtime);
    updateHandsFree(runtime, { status: key === null ? 'off' : 'starting' });
  }

  const unsubscribe = runtime.store.subscribe((state, previous) => {
    syncListener(runtime.store.getState());
    const { isEnabled, lastReply } = state.handsFree;
    // A later tap or watch press makes the displayed reply untrue.
    if (lastReply && state.data.contractions !== previous.data.contractions) {
      updateHandsFree(runtime, { lastReply: null });
    }
    if (
      isEnabled &&
      state.isForeground &&
      selectIsStillGoing(state) &&
      !selectIsStillGoing(previous)
    ) {
      const text = selectTranslator(state)('handsFree.reply.stillGoing');
      void speakReply(runtime, { commandType: null, text });
    }
  });
  return () => {
    unsubscribe();
    stopListener?.();
  };
}

/** Null when the microphone must be closed. Any other change replaces the listener. */
function selectListenerKey({ handsFree, isForeground, data }: AppState): string | null {
  const isRequested = handsFree.isEnabled || handsFree.dryRun !== null;
  return isRequested && isForeground ? `${data.profile.language}:${handsFree.retryCount}` : null;
}
