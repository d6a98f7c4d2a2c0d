import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Milestone, MilestoneType } from '@/presenters/pastBirthText';
import { colors } from '@/theme/tokens';

const MILESTONE_ICONS: Record<MilestoneType, { icon: IconName; color: string }> = {
  began: { icon: 'pulse', color: colors.active },
  waters: { icon: 'water', color: colors.early },
  arrived: { icon: 'location', color: colors.green },
  born: { icon: 'sunny', color: colors.running },
  ended: { icon: 'moon', color: colors.early },
};

export function MilestoneList({ milestones }: { milestones: Milestone[] }) {
  const { t } = useLocalizer();
  return (
    <ListGroup>
      {milestones.map(({ type, time }) => (
        <ListRow
          key={type}
          title={t(`pastBirths.fact.${type}`)}
          value={time}
          {...MILESTONE_ICONS[type]}
        />
      ))}
    </ListGroup>
  );
}
