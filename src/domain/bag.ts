export const BAG_GROUPS = ['documents', 'labouringPerson', 'baby', 'partner'] as const;
export type BagGroup = (typeof BAG_GROUPS)[number];

export const MAX_BAG_LABEL_LENGTH = 60;
export const MAX_CUSTOM_BAG_ITEM_COUNT = 200;

interface BagItemBase {
  id: string;
  group: BagGroup;
  checked: boolean;
  /** Sorts the item within its group. */
  order: number;
}

/** The label of a built-in item is a translation key; that of a custom item is the user's text. */
type BuiltInBagItem = BagItemBase & { builtIn: true; label: BuiltInLabel };
export type CustomBagItem = BagItemBase & { builtIn: false; label: string };
export type BagItem = BuiltInBagItem | CustomBagItem;

type BuiltInLabel = (typeof BUILT_IN_LABELS)[BagGroup][number];

const BUILT_IN_LABELS = {
  documents: ['maternityNotes', 'identification', 'birthPlan'],
  labouringPerson: [
    'nightdress',
    'socks',
    'waterBottle',
    'maternityPads',
    'underwear',
    'nursingBra',
    'toiletries',
    'goingHomeClothes',
  ],
  baby: ['bodysuits', 'sleepsuits', 'hat', 'nappies', 'muslins', 'blanket', 'carSeat'],
  partner: ['charger', 'snacks', 'spareClothes', 'parkingMoney', 'toothbrush'],
} as const satisfies Record<BagGroup, readonly string[]>;

export function createBuiltInBagItems(): BagItem[] {
  return BAG_GROUPS.flatMap((group) =>
    BUILT_IN_LABELS[group].map((label, order) => ({
      id: label,
      group,
      label,
      checked: false,
      builtIn: true,
      order,
    })),
  );
}

export interface BagProgress {
  packedCount: number;
  totalCount: number;
}

export function getBagProgress(bagItems: readonly BagItem[]): BagProgress {
  const packedCount = bagItems.filter(({ checked }) => checked).length;
  return { packedCount, totalCount: bagItems.length };
}

export function getGroupItems(bagItems: readonly BagItem[], group: BagGroup): BagItem[] {
  return bagItems.filter((item) => item.group === group).sort((a, b) => a.order - b.order);
}

export function findCustomItem(bagItems: readonly BagItem[], id: string): CustomBagItem | null {
  const item = bagItems.find((candidate) => candidate.id === id);
  return item && !item.builtIn ? item : null;
}

export function isAtCustomItemLimit(bagItems: readonly BagItem[]): boolean {
  return bagItems.filter(({ builtIn }) => !builtIn).length >= MAX_CUSTOM_BAG_ITEM_COUNT;
}
