import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';
import { ListeningProblem } from './ListeningProblem';
import { MicrophoneOrb } from './MicrophoneOrb';

const ORB_HEIGHT_RATIO = 0.18;

interface ListeningStatusProps {
  accent: string;
  /** Makes the microphone a switch. */
  onToggle?(isEnabled: boolean): void;
}

/** The microphone and what it is doing, or what keeps it from listening. */
export function ListeningStatus({ accent, onToggle }: ListeningStatusProps) {
  const { t } = useLocalizer();
  const size = Math.round(useWindowDimensions().height * ORB_HEIGHT_RATIO);
  const status = useAppState(({ handsFree }) => handsFree.status);
  const isHeard = useAppState(
    ({ handsFree }) => handsFree.isSpeaking && Boolean(handsFree.lastReply?.commandType),
  );
  const title = t(`handsFree.status.${status}`);
  useAnnouncement(status === 'starting' ? null : title);

  const isOn = status !== 'off';
  const isListening = status === 'listening';
  const hasProblem = isOn && !isListening && status !== 'starting';
  const listeningIcon = isHeard ? 'checkmark' : 'mic';
  const orb = (
    <MicrophoneOrb
      icon={isOn && !hasProblem ? listeningIcon : 'mic-off'}
      color={isListening ? (isHeard ? colors.green : accent) : colors.textMuted}
      size={hasProblem ? size * 0.7 : size}
    />
  );
  return (
    <View style={styles.container}>
      <View style={styles.centered}>
        {onToggle ? (
          <Touchable
            role="switch"
            aria-checked={isOn}
            label={t('handsFree.microphone')}
            onPress={() => onToggle(!isOn)}
          >
            {orb}
          </Touchable>
        ) : (
          orb
        )}
        {!hasProblem && (
          <Chip
            text={isListening && isHeard ? t('handsFree.status.heard') : title}
            color={isListening ? colors.green : colors.textMuted}
          />
        )}
        {!hasProblem && onToggle && (
          <Text variant="caption" color={colors.textSecondary} maxScale={1.4} isCentered>
            {t(isOn ? 'handsFree.tapToTurnOff' : 'handsFree.tapToTurnOn')}
          </Text>
        )}
      </View>
      {hasProblem && <ListeningProblem status={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  centered: { alignItems: 'center', gap: spacing.xs },
});
