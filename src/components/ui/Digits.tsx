import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { getScaledTextStyle, type TextVariant } from '@/theme/typography';
import { Text } from './Text';

/** Cell widths in em. The bundled fonts have no tabular figures. */
const DIGIT_WIDTH = 0.62;
const COLON_WIDTH = 0.32;

export interface DigitsProps {
  text: string;
  /** What a screen reader says in place of `text`. */
  label: string;
  variant: TextVariant;
  color?: string;
  maxScale?: number;
  testID?: string;
}

/** Digits in fixed-width cells, so that a ticking number does not shift. */
export function Digits({ text, label, variant, color, maxScale = Infinity, testID }: DigitsProps) {
  const { fontSize } = getScaledTextStyle(variant, Math.min(useTextScale(), maxScale));
  return (
    <View accessible role="timer" aria-label={label} testID={testID} style={styles.row}>
      {[...text].map((character, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            { width: fontSize * (character === ':' ? COLON_WIDTH : DIGIT_WIDTH) },
          ]}
        >
          <Text
            variant={variant}
            color={color}
            maxScale={maxScale}
            isCentered
            style={{ width: fontSize, maxWidth: fontSize }}
          >
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { alignItems: 'center' },
});
