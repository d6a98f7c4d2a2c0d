import { startOfDay } from 'date-fns/startOfDay';
import { router } from 'expo-router';
import { ContractionChart } from '@/components/chart/ContractionChart';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { formatDate } from '@/presenters/formatTime';
import { describePrediction, getMilestones, getTitleInstant } from '@/presenters/pastBirthText';
import { resumeCancelledLabour } from '@/store/labourEndActions';
import { colors } from '@/theme/tokens';
import { DeleteRecordButton } from './DeleteRecordButton';
import { LabourTotals } from './LabourTotals';
import { MilestoneList } from './MilestoneList';
import { MissingRecordScreen } from './MissingRecordScreen';
import { useArchivedLabour } from './useArchivedLabour';

/** A timed labour that ended, with or without a birth. */
export function LabourDetailScreen({ labourId }: { labourId: string }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const archive = useArchivedLabour(labourId);
  const todayStartAt = useAppState((state) => startOfDay(state.now).getTime());
  if (!archive) return <MissingRecordScreen />;

  const { labour, pastBirth, contractions, prediction } = archive;
  const titleAt = getTitleInstant(archive);
  const estimate = prediction && describePrediction(localizer, prediction, titleAt);
  const openEditor = () =>
    router.push({ pathname: '/past-births/edit/[id]', params: { id: labourId } });
  return (
    <DetailScreen
      title={formatDate(localizer, titleAt)}
      accent={pastBirth ? colors.running : colors.early}
      headerAction={
        pastBirth && (
          <IconButton icon="create-outline" label={t('common.edit')} onPress={openEditor} />
        )
      }
    >
      {labour.status === 'cancelled' && <ResumeAction labourId={labourId} />}
      <LabourTotals archive={archive} />
      {contractions.length > 0 && (
        <ContractionChart
          contractions={contractions}
          initialRange="all"
          todayStartAt={todayStartAt}
        />
      )}
      <MilestoneList milestones={getMilestones(localizer, archive)} />
      {estimate && (
        <Card accessible>
          <Text variant="overline">{t('pastBirths.prediction.title')}</Text>
          <Text variant="subheading">{estimate.range}</Text>
          <Text variant="caption">{estimate.detail}</Text>
        </Card>
      )}
      <DeleteRecordButton id={labourId} contractionCount={contractions.length} />
    </DetailScreen>
  );
}

function ResumeAction({ labourId }: { labourId: string }) {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const isBlocked = useAppState(
    ({ summary: { labour } }) => labour !== null && labour.id !== labourId,
  );

  function resumeLabour() {
    resumeCancelledLabour(runtime, labourId);
    router.dismissTo('/');
  }

  return isBlocked ? (
    <Notice
      icon="information-circle-outline"
      color={colors.early}
      message={t('pastBirths.resumeBlocked')}
    />
  ) : (
    <Button icon="play" label={t('pastBirths.resume')} onPress={resumeLabour} />
  );
}
