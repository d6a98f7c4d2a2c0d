import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { AppState } from '@/store/state';

function selectStorageFault({ storageStatus, hasWriteFailed, hasCorruptionNotice }: AppState) {
  if (storageStatus === 'unreadable') return 'unreadable';
  if (hasWriteFailed) return 'writeFailed';
  return hasCorruptionNotice ? 'corrupt' : null;
}

export function StorageNotice() {
  const { t } = useLocalizer();
  const { store } = useRuntime();
  const fault = useAppState(selectStorageFault);
  const message = fault && t(`storage.${fault}`);
  useAnnouncement(message);
  if (!message) return null;
  const dismiss = () => store.setState({ hasCorruptionNotice: false });
  return (
    <Notice
      icon="warning-outline"
      message={message}
      onDismiss={fault === 'corrupt' ? dismiss : undefined}
    />
  );
}
