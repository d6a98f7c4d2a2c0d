import { Notice } from '@/components/ui/Notice';
import { MAX_CUSTOM_BAG_ITEM_COUNT } from '@/domain/bag';
import { useLocalizer } from '@/hooks/useLocalizer';

export function BagLimitNotice() {
  const { t } = useLocalizer();
  return (
    <Notice
      icon="information-circle"
      message={t('bag.limit', { max: MAX_CUSTOM_BAG_ITEM_COUNT })}
    />
  );
}
