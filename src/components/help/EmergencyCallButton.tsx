import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { placeCall } from '@/store/callActions';
import { colors, radii, sizes } from '@/theme/tokens';
import { useEmergencyNumber } from './useEmergencyNumber';

const MAX_SHORT_NUMBER_LENGTH = 3;

/** `isCompact` fits it into a header, where it shows only the number. */
export function EmergencyCallButton({ isCompact }: { isCompact?: boolean }) {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const { phoneNumber } = useEmergencyNumber();
  const label = t('help.ambulance.call', { phoneNumber });
  const compactLabel = phoneNumber.length > MAX_SHORT_NUMBER_LENGTH ? 'SOS' : phoneNumber;
  return (
    <Button
      accent={colors.red}
      icon="call"
      label={isCompact ? compactLabel : label}
      aria-label={label}
      onPress={() => placeCall(runtime, phoneNumber)}
      style={isCompact && styles.compact}
    />
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
});
