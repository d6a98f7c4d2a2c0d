import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { placeCall } from '@/store/callActions';
import { colors } from '@/theme/tokens';
import { useEmergencyNumber } from './useEmergencyNumber';

export function EmergencyCallButton() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const { phoneNumber } = useEmergencyNumber();
  return (
    <Button
      accent={colors.red}
      icon="call"
      label={t('help.ambulance.call', { phoneNumber })}
      onPress={() => placeCall(runtime, phoneNumber)}
    />
  );
}
