import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useRuntime } from '@/hooks/useRuntime';
import { colors, sizes } from '@/theme/tokens';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  accent: string;
  onChange(value: number): void;
}

/** Moves in whole steps, with a haptic tick at each. */
export function Slider({ label, value, min, max, accent, onChange }: SliderProps) {
  const { haptics } = useRuntime().services;
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ min, max, now: value, text: String(value) }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      thumbSize={32}
      thumbTintColor={colors.text}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={colors.track}
      onValueChange={(nextValue) => {
        haptics.play('selection');
        onChange(nextValue);
      }}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget, minHeight: sizes.touchTarget },
});
