import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Text } from '@/components/ui/Text';
import type { ArchivedLabour } from '@/domain/pastBirths';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatHoursAndMinutes } from '@/presenters/formatDuration';

export function LabourTotals({
  archive: { pastBirth, contractions },
}: {
  archive: ArchivedLabour;
}) {
  const { t } = useLocalizer();
  return (
    <Columns>
      {pastBirth && (
        <TotalCard
          label={t('pastBirths.fact.length')}
          value={formatHoursAndMinutes(t, pastBirth.hours * 60)}
        />
      )}
      <TotalCard label={t('pastBirths.fact.contractions')} value={String(contractions.length)} />
    </Columns>
  );
}

function TotalCard({ label, value }: { label: string; value: string }) {
  return (
    <Card accessible style={styles.card}>
      <Text variant="caption">{label}</Text>
      <Text variant="subheading">{value}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2 },
});
