import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { recordArrival, withdrawArrival } from '@/store/travel/travelActions';

/** Asks again when contractions restart after a long pause, since they may have been sent home. */
export function ArrivalPrompt() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const isUnconfirmed = useAppState(({ summary }) => summary.arrivalStatus === 'unconfirmed');
  if (!isUnconfirmed) return null;
  return (
    <Card isRaised>
      <Text variant="subheading" role="heading">
        {t('departure.arrivalPrompt.title')}
      </Text>
      <Columns>
        <Button
          variant="tinted"
          label={t('departure.arrivalPrompt.yes')}
          onPress={() => recordArrival(runtime)}
        />
        <Button
          variant="outline"
          label={t('departure.arrivalPrompt.no')}
          onPress={() => withdrawArrival(runtime)}
        />
      </Columns>
    </Card>
  );
}
