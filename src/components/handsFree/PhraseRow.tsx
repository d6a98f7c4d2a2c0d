import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { VoiceCommandType } from '@/domain/speech/phraseMatcher';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

const APPEARANCES = {
  start: { icon: 'play', color: colors.early },
  stop: { icon: 'stop', color: colors.running },
  query: { icon: 'help', color: colors.active },
  intensity: { icon: 'pulse', color: colors.transition },
} as const;

interface PhraseRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing'> {
  type: VoiceCommandType;
  /** Replaces the phrase of hands-free mode. */
  phrase?: string;
}

export function PhraseRow({ type, phrase, ...props }: PhraseRowProps) {
  const { t } = useLocalizer();
  const title = t('handsFree.quote', { phrase: phrase ?? t(`handsFree.phrases.${type}`) });
  return <ListRow title={title} {...APPEARANCES[type]} {...props} />;
}
