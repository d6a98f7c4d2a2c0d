import { ListGroup } from '@/components/ui/ListGroup';
import { VOICE_COMMAND_TYPES, type VoiceCommandType } from '@/domain/speech/phraseMatcher';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatSpokenDuration } from '@/presenters/formatDuration';
import { PhraseRow } from './PhraseRow';

/** What to say, with the latest reply under the phrase that caused it. */
export function PhraseList() {
  const { t } = useLocalizer();
  const lastReply = useAppState(({ handsFree }) => handsFree.lastReply);
  const intervalSec = useAppState(({ summary }) => summary.lastIntervalSec);

  function getSubtitle(type: VoiceCommandType) {
    if (lastReply?.commandType === type) return lastReply.text;
    if (type === 'intensity') return t('handsFree.intensityHint');
    if (type !== 'query' || intervalSec === null) return undefined;
    return t('handsFree.lastInterval', { duration: formatSpokenDuration(t, intervalSec) });
  }

  return (
    <ListGroup>
      {VOICE_COMMAND_TYPES.map((type) => (
        <PhraseRow key={type} type={type} subtitle={getSubtitle(type)} />
      ))}
    </ListGroup>
  );
}
