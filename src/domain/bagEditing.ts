/** Edits of the bag checklist. An item that an edit does not change keeps its identity. */
import {
  findCustomItem,
  getGroupItems,
  isAtCustomItemLimit,
  type BagGroup,
  type BagItem,
  type CustomBagItem,
} from './bag';
import { removeById, upsertById } from './records';

export type BagItemFields = Pick<CustomBagItem, 'label' | 'group'>;

/** -1 moves an item up by one row and 1 moves it down. */
export type MoveOffset = -1 | 1;

export function setItemsChecked(items: BagItem[], ids: string[], checked: boolean): BagItem[] {
  return items.map((item) => (ids.includes(item.id) ? { ...item, checked } : item));
}

/** Appends to the item's group. Returns `items` itself at the custom item limit. */
export function addCustomItem(items: BagItem[], id: string, fields: BagItemFields): BagItem[] {
  if (isAtCustomItemLimit(items)) return items;
  const order = getNextOrder(items, fields.group);
  return upsertById(items, { id, ...fields, order, checked: false, builtIn: false });
}

/** An item that changes its group goes to the end of the new one. */
export function editCustomItem(items: BagItem[], id: string, fields: BagItemFields): BagItem[] {
  const item = findCustomItem(items, id);
  if (!item) return items;
  const order = fields.group === item.group ? item.order : getNextOrder(items, fields.group);
  return upsertById(items, { ...item, ...fields, order });
}

export function removeCustomItem(items: BagItem[], id: string): BagItem[] {
  return findCustomItem(items, id) ? removeById(items, id) : items;
}

/** Swaps a custom item with its neighbour. Returns `items` itself at either end of the group. */
export function moveCustomItem(items: BagItem[], id: string, offset: MoveOffset): BagItem[] {
  const item = findCustomItem(items, id);
  if (!item) return items;
  const groupItems = getGroupItems(items, item.group);
  const index = groupItems.indexOf(item);
  const neighbour = groupItems[index + offset];
  if (!neighbour) return items;
  // Renumbers the group, since an undone deletion can leave two items with the same `order`.
  const reorderedItems = groupItems
    .with(index, neighbour)
    .with(index + offset, item)
    .map((groupItem, order) => (groupItem.order === order ? groupItem : { ...groupItem, order }));
  return [...items.filter(({ group }) => group !== item.group), ...reorderedItems];
}

function getNextOrder(items: BagItem[], group: BagGroup): number {
  return (getGroupItems(items, group).at(-1)?.order ?? -1) + 1;
}
