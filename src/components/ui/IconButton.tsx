import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: string;
  /** Without the disc, for use inside a card or row. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  color = colors.text,
  isPlain,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable style={[styles.button, !isPlain && styles.disc, style]} {...props}>
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
