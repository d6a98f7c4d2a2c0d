import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { placeCall } from '@/store/callActions';

/** A longer hospital name would wrap the button over several lines. */
const MAX_NAME_LENGTH = 24;

interface CallUnitButtonProps {
  accent: string;
  /** Replaces "Call <hospital name>" where space is short. */
  label?: string;
  variant?: 'filled' | 'tinted';
}

/** Calls the maternity unit, or leads to the hospital form when its number is not stored. */
export function CallUnitButton({ accent, label, variant = 'tinted' }: CallUnitButtonProps) {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const hospital = useAppState((state) => state.data.hospital);
  if (!hospital?.phoneNumber) {
    return (
      <Button
        variant={variant}
        accent={accent}
        icon="add"
        label={t(label ? 'help.call.addNumberShort' : 'help.call.addNumber')}
        onPress={() => router.navigate('/hospital?field=phone')}
      />
    );
  }
  const { name, phoneNumber } = hospital;
  const defaultLabel =
    name.length > MAX_NAME_LENGTH ? t('help.call.unit') : t('help.call.hospital', { name });
  return (
    <Button
      variant={variant}
      accent={accent}
      icon="call"
      label={label ?? defaultLabel}
      onPress={() => placeCall(runtime, phoneNumber)}
    />
  );
}
