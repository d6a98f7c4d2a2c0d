import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatMidwifeReport } from '@/presenters/midwifeReport';
import { spacing } from '@/theme/tokens';

export function MidwifeReportCard({ children }: { children: ReactNode }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const report = useAppState(({ data, summary, now }) =>
    formatMidwifeReport(localizer, data.profile, summary, now),
  );
  const hasLabour = useAppState(({ summary }) => summary.labour !== null);
  return (
    <Card style={styles.card}>
      <Text variant="overline" role="heading">
        {t('help.report.title')}
      </Text>
      <Text variant="subheading" selectable>
        {report}
      </Text>
      {children}
      {hasLabour && (
        <Text variant="caption" isCentered>
          {t('help.call.timingContinues')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
