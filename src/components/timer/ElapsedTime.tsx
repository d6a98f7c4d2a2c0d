import { Digits, type DigitsProps } from '@/components/ui/Digits';
import { useElapsedSec } from '@/hooks/useElapsedSec';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatSpokenDuration, formatStopwatch } from '@/presenters/formatDuration';

interface ElapsedTimeProps extends Omit<DigitsProps, 'text' | 'label'> {
  startAt: number;
}

/** The only component that re-renders each second. */
export function ElapsedTime({ startAt, ...props }: ElapsedTimeProps) {
  const { t } = useLocalizer();
  const elapsedSec = useElapsedSec(startAt);
  return (
    <Digits
      text={formatStopwatch(elapsedSec)}
      label={formatSpokenDuration(t, elapsedSec)}
      {...props}
    />
  );
}
