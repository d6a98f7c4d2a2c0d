import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CallUnitButton } from '@/components/help/CallUnitButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { getVisibleAlertText } from '@/presenters/alertText';
import { dismissHomeAlert } from '@/store/homeActions';
import { colors, sizes, spacing } from '@/theme/tokens';

/** The highest-priority alert that holds, with the call that it asks for. */
export function AlertCard() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const phaseAccent = usePhaseAccent();
  const type = useAppState((state) => state.summary.visibleAlert);
  const latestId = useAppState((state) => state.summary.latest?.id);
  const text = useAppState(useShallow((state) => getVisibleAlertText(t, state.summary)));
  useAnnouncement(text?.title);
  if (!type || !text) return null;
  const accent = text.isUrgent ? colors.red : phaseAccent;
  return (
    <Card tint={accent} testID="alert-card">
      <View accessible role="alert" style={styles.text}>
        <Text variant="overline" color={accent} style={styles.label}>
          {text.label}
        </Text>
        <Text variant="subheading">{text.title}</Text>
        {type === 'membranesRuptured' && (
          <Text variant="caption" color={colors.textSecondary}>
            {text.body}
          </Text>
        )}
      </View>
      <CallUnitButton accent={accent} variant={text.isUrgent ? 'filled' : 'tinted'} />
      {type === 'longContraction' && (
        <Button
          variant="outline"
          label={t('home.stoppedLate')}
          onPress={() => router.navigate(`/contraction/${latestId}`)}
        />
      )}
      <IconButton
        icon="close"
        isPlain
        color={colors.textSecondary}
        label={t('common.dismiss')}
        onPress={() => dismissHomeAlert(runtime, type)}
        style={styles.close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
  label: { marginRight: sizes.touchTarget - spacing.md },
  close: { position: 'absolute', top: -2, right: 0 },
});
