import { StyleSheet } from 'react-native';
import { TabScreen } from '@/components/layout/TabScreen';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { BREATHING_PATTERNS } from '@/domain/breathing';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsStacked } from '@/hooks/useTextScale';
import { changeBreathingSettings } from '@/store/breathing/breathingActions';
import { colors, sizes } from '@/theme/tokens';
import { BreathingGuide } from './BreathingGuide';
import { useBreathingButton } from './useBreathingButton';

export function BreatheScreen() {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const isStacked = useIsStacked();
  const { pattern, hasHaptics, hasSpokenCues } = useAppState(({ data }) => data.breathingSettings);
  const { isRunning, onPress } = useBreathingButton();
  // When space is short this follows the button, so that the button and circle show together.
  const patternControl = (
    <SegmentedControl
      label={t('breathing.patternLabel')}
      options={BREATHING_PATTERNS.map((value) => ({
        value,
        label: t(`breathing.pattern.${value}`),
      }))}
      value={pattern}
      accent={colors.green}
      onChange={(value) => changeBreathingSettings(runtime, { pattern: value })}
    />
  );
  return (
    <TabScreen title={t('common.tabs.breathe')} accent={colors.green} glowY={0.38}>
      {!isStacked && patternControl}
      <BreathingGuide />
      <Button
        variant={isRunning ? 'tinted' : 'filled'}
        accent={colors.green}
        icon={isRunning ? 'stop' : 'play'}
        label={t(isRunning ? 'breathing.stop' : 'breathing.start')}
        onPress={onPress}
        style={styles.mainButton}
      />
      {isStacked && patternControl}
      <Columns>
        <CueSwitch
          label={t('breathing.haptics')}
          isOn={hasHaptics}
          onChange={(isOn) => changeBreathingSettings(runtime, { hasHaptics: isOn })}
        />
        <CueSwitch
          label={t('breathing.spokenCues')}
          isOn={hasSpokenCues}
          onChange={(isOn) => changeBreathingSettings(runtime, { hasSpokenCues: isOn })}
        />
      </Columns>
      <Text variant="caption" isCentered>
        {t('breathing.caution')}
      </Text>
    </TabScreen>
  );
}

interface CueSwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function CueSwitch({ label, isOn, onChange }: CueSwitchProps) {
  return (
    <Button
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'tinted' : 'outline'}
      accent={colors.textMuted}
      icon={isOn ? 'checkmark-circle' : 'ellipse-outline'}
      label={label}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  mainButton: { minHeight: sizes.button },
});
