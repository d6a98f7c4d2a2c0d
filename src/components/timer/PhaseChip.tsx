import { Chip } from '@/components/ui/Chip';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

export function PhaseChip() {
  const { t } = useLocalizer();
  const phase = useAppState((state) => state.summary.phase);
  const text = t(`timer.phase.${phase}`);
  return (
    <Chip
      text={text}
      color={colors[phase]}
      accessibilityLabel={t('timer.phaseLabel', { phase: text })}
    />
  );
}
