import { router } from 'expo-router';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRetainedValue } from '@/hooks/useRetainedValue';
import { colors } from '@/theme/tokens';
import { ContractionForm } from './ContractionForm';

/** `contractionId` is a contraction of the active labour, or `new` for a missed one. */
export function ContractionEditorScreen({ contractionId }: { contractionId: string }) {
  const { t } = useLocalizer();
  const isRunning = useAppState(({ summary }) => summary.running?.id === contractionId);
  const stored = useRetainedValue(
    useAppState(({ summary }) => summary.completed.findLast(({ id }) => id === contractionId)),
  );
  if (stored || contractionId === 'new') return <ContractionForm stored={stored} />;
  return (
    <DetailScreen title={t('history.editor.title')}>
      {isRunning ? (
        <EmptyState
          icon="pulse"
          color={colors.running}
          title={t('history.editor.runningTitle')}
          body={t('history.editor.runningBody')}
        />
      ) : (
        <EmptyState
          icon="search"
          title={t('history.editor.missingTitle')}
          body={t('history.editor.missingBody')}
        >
          <Button
            label={t('history.editor.openHistory')}
            onPress={() => router.dismissTo('/history')}
          />
        </EmptyState>
      )}
    </DetailScreen>
  );
}
