import { colors } from '@/theme/tokens';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that destroys something. */
export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text>{body}</Text>
      <Button label={confirmLabel} accent={colors.red} onPress={onConfirm} />
      <Button label={cancelLabel} variant="outline" onPress={onCancel} />
    </Sheet>
  );
}
