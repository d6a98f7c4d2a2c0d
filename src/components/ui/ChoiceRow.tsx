import { colors } from '@/theme/tokens';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color'> {
  isSelected: boolean;
  onPress(): void;
}

/** One option of a single choice, inside a `ListGroup`. */
export function ChoiceRow({ isSelected, ...props }: ChoiceRowProps) {
  const mark = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? colors.early : colors.textMuted}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} trailing={mark} {...props} />;
}
