export const BAG_GROUPS = ['documents', 'labouringPerson', 'baby', 'partner'] as const;
export type BagGroup = (typeof BAG_GROUPS)[number];

export interface BagItem {
  id: string;
  group: BagGroup;
  /** A translation key for a built-in item, and the user's text for a custom one. */
  label: string;
  checked: boolean;
  builtIn: boolean;
  order: number;
}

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
