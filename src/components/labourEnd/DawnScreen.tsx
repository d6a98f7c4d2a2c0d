import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banners } from '@/components/layout/Banners';
import { LabourTotals } from '@/components/pastBirths/LabourTotals';
import { MilestoneList } from '@/components/pastBirths/MilestoneList';
import { MissingRecordScreen } from '@/components/pastBirths/MissingRecordScreen';
import { useArchivedLabour } from '@/components/pastBirths/useArchivedLabour';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatClockTime, formatDate } from '@/presenters/formatTime';
import { getMilestones, getTitleInstant } from '@/presenters/pastBirthText';
import { colors, spacing } from '@/theme/tokens';
import { DawnSky } from './DawnSky';

/** The summary of a labour that has just ended in a birth. It is the only screen without night. */
export function DawnScreen({ labourId }: { labourId: string }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const insets = useSafeAreaInsets();
  const archive = useArchivedLabour(labourId);
  if (!archive?.pastBirth) return <MissingRecordScreen />;

  const birthAt = getTitleInstant(archive);
  const milestones = getMilestones(localizer, archive).filter(({ type }) => type !== 'born');
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView>
        <DawnSky />
        <View style={styles.content}>
          <Text variant="title" role="heading" isCentered>
            {t('labourEnd.dawn.title')}
          </Text>
          <View accessible>
            <Text variant="figure" color={colors.running} isCentered>
              {formatClockTime(localizer, birthAt)}
            </Text>
            <Text variant="label" color={colors.textSecondary} isCentered>
              {t('labourEnd.dawn.bornOn', { date: formatDate(localizer, birthAt) })}
            </Text>
          </View>
          <Text isCentered>{t('labourEnd.dawn.body')}</Text>
          <Banners />
          <LabourTotals archive={archive} />
          <MilestoneList milestones={milestones} />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <Button
          accent={colors.running}
          label={t('common.done')}
          onPress={() => router.dismissTo('/')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.pageBottom },
  statusBar: { backgroundColor: colors.pageTop },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
