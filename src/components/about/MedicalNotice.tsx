import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

const POINTS = [
  { key: 'advice', icon: 'medkit', color: colors.early },
  { key: 'estimates', icon: 'time', color: colors.active },
  { key: 'emergency', icon: 'call', color: colors.red },
] as const;

/** The not-medical-advice notice, accepted in onboarding and repeated in About. */
export function MedicalNotice() {
  const { t } = useLocalizer();
  return (
    <ListGroup>
      {POINTS.map(({ key, icon, color }) => (
        <ListRow
          key={key}
          icon={icon}
          color={color}
          title={t(`about.notice.${key}.title`)}
          subtitle={t(`about.notice.${key}.body`)}
        />
      ))}
    </ListGroup>
  );
}
