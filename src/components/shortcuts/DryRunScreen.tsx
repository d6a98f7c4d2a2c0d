import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { ListeningStatus } from '@/components/handsFree/ListeningStatus';
import { PhraseRow } from '@/components/handsFree/PhraseRow';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Icon } from '@/components/ui/Icon';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { VOICE_COMMAND_TYPES } from '@/domain/speech/phraseMatcher';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { endDryRun, startDryRun } from '@/store/handsFree/actions';
import { colors } from '@/theme/tokens';

/** While this screen has focus, voice commands change scratch data only. */
export function DryRunScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const replies = useAppState(({ handsFree }) => handsFree.dryRun?.replies);
  useFocusEffect(
    useCallback(() => {
      startDryRun(runtime);
      return () => endDryRun(runtime);
    }, [runtime]),
  );
  const count = VOICE_COMMAND_TYPES.filter((type) => replies?.[type]).length;
  const total = VOICE_COMMAND_TYPES.length;
  const stage = count === total ? 'complete' : 'intro';
  return (
    <DetailScreen title={t('shortcuts.dryRun.title')}>
      <KeepAwake />
      <Notice
        icon={stage === 'complete' ? 'checkmark-circle' : 'airplane'}
        color={stage === 'complete' ? colors.green : colors.early}
        title={t(`shortcuts.dryRun.${stage}.title`)}
        message={t(`shortcuts.dryRun.${stage}.body`)}
      />
      <ListeningStatus accent={colors.early} />
      <ListGroup title={t('shortcuts.dryRun.sayEach')} detail={`${count}/${total}`}>
        {VOICE_COMMAND_TYPES.map((type) => (
          <PhraseRow
            key={type}
            type={type}
            subtitle={replies?.[type]}
            trailing={
              replies?.[type] && <Icon name="checkmark-circle" size={24} color={colors.green} />
            }
          />
        ))}
      </ListGroup>
    </DetailScreen>
  );
}
