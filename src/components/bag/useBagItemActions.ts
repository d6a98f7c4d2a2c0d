import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import type { BagItem } from '@/domain/bag';
import type { MoveOffset } from '@/domain/bagEditing';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteBagItem, moveBagItem } from '@/store/bagActions';

interface BagItemAction {
  name: 'moveUp' | 'moveDown' | 'rename' | 'delete';
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  run(): void;
}

/** What can be done to a row, for its buttons and its screen-reader actions. None if built in. */
export function useBagItemActions(item: BagItem, index: number, isLast: boolean): BagItemAction[] {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  if (item.builtIn) return [];

  const moveItem = (offset: MoveOffset) => {
    moveBagItem(runtime, item.id, offset);
    AccessibilityInfo.announceForAccessibility(t('bag.moved', { position: index + offset + 1 }));
  };
  return [
    {
      name: 'moveUp',
      label: t('bag.moveUp'),
      icon: 'arrow-up',
      isDisabled: index === 0,
      run: () => moveItem(-1),
    },
    {
      name: 'moveDown',
      label: t('bag.moveDown'),
      icon: 'arrow-down',
      isDisabled: isLast,
      run: () => moveItem(1),
    },
    {
      name: 'rename',
      label: t('bag.rename'),
      icon: 'pencil',
      run: () => router.navigate({ pathname: '/bag-item', params: { id: item.id } }),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-outline',
      run: () => deleteBagItem(runtime, item),
    },
  ];
}
