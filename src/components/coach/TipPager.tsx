import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Tip } from '@/domain/tips';
import { getFittingTips } from '@/domain/tipSelection';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { mixColor } from '@/theme/color';
import { colors, spacing } from '@/theme/tokens';

const MAX_CAPTION_SCALE = 1.3;

/** The phase's tips, one at a time, opening at `currentTip`. */
export function TipPager({ currentTip }: { currentTip: Tip }) {
  const { t } = useLocalizer();
  const accent = usePhaseAccent();
  const tips = useAppState(useShallow(({ summary, now }) => getFittingTips(summary, now)));
  const [selectedTip, setSelectedTip] = useState<Tip | null>(null);
  const tip = selectedTip && tips.includes(selectedTip) ? selectedTip : currentTip;
  const index = tips.indexOf(tip);
  const selectNeighbour = (offset: number) =>
    setSelectedTip(tips.at((index + offset) % tips.length) ?? null);

  const title = t(`tips.${tip.id}.title`);
  const body = t(`tips.${tip.id}.body`);
  const moment = tip === currentTip ? t('coach.rightNow') : t(`coach.moment.${tip.moment}`);
  const position = t('coach.position', { number: index + 1, total: tips.length });
  useAnnouncement(selectedTip && `${title}. ${body}`);
  return (
    <Card style={[styles.card, { borderColor: mixColor(accent, 0.3) }]}>
      <LinearGradient
        colors={[mixColor(accent, 0.26), colors.card]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.header}>
        <View accessible style={styles.captions}>
          <Text variant="overline" color={accent} maxScale={MAX_CAPTION_SCALE}>
            {moment}
          </Text>
          <Text variant="caption" color={colors.textSecondary} maxScale={MAX_CAPTION_SCALE}>
            {`${t(`coach.category.${tip.category}`)} · ${position}`}
          </Text>
        </View>
        <IconButton
          icon="chevron-back"
          label={t('coach.previousTip')}
          onPress={() => selectNeighbour(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('coach.nextTip')}
          onPress={() => selectNeighbour(1)}
        />
      </View>
      <FadeIn key={tip.id} style={styles.text}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text>{body}</Text>
      </FadeIn>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: spacing.md, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -4 },
  captions: { flex: 1 },
  text: { gap: spacing.xs },
});
