import type { AppData } from '@/domain/appData';
import { BAG_GROUPS, MAX_CUSTOM_BAG_ITEM_COUNT } from '@/domain/bag';
import { addCustomItem, setItemsChecked, type BagItemFields } from '@/domain/bagEditing';
import { createActiveLabour, createReadyData } from './labourScenarios';
import type { Scenario } from './scenario';

/** The items get the ids `custom-0`, `custom-1` and so on. */
export function addCustomItems(data: AppData, itemFields: BagItemFields[]): AppData {
  const bagItems = itemFields.reduce(
    (items, fields, index) => addCustomItem(items, `custom-${index}`, fields),
    data.bagItems,
  );
  return { ...data, bagItems };
}

export function fillBagToLimit(data: AppData): AppData {
  const itemCountPerGroup = MAX_CUSTOM_BAG_ITEM_COUNT / BAG_GROUPS.length;
  const itemFields = BAG_GROUPS.flatMap((group) =>
    Array.from({ length: itemCountPerGroup }, (_, index) => ({
      group,
      label: `Item ${index + 1}`,
    })),
  );
  return addCustomItems(data, itemFields);
}

export function checkItems(data: AppData, ids = data.bagItems.map(({ id }) => id)): AppData {
  return { ...data, bagItems: setItemsChecked(data.bagItems, ids, true) };
}

export const BAG_SCENARIOS: Record<string, Scenario> = {
  'bag-packing': (now) =>
    checkItems(
      addCustomItems(createActiveLabour(now), [
        { group: 'documents', label: 'Parking permit' },
        { group: 'baby', label: 'The yellow cardigan that her grandmother knitted last winter' },
      ]),
      ['maternityNotes', 'identification', 'nightdress'],
    ),
  'bag-packed': () => checkItems(createReadyData()),
  'bag-limit': () => fillBagToLimit(createReadyData()),
};
