import type { BagItem, CustomBagItem } from '@/domain/bag';
import {
  addCustomItem,
  editCustomItem,
  moveCustomItem,
  removeCustomItem,
  setItemsChecked,
  type BagItemFields,
  type MoveOffset,
} from '@/domain/bagEditing';
import { upsertById } from '@/domain/records';
import { createId } from './createId';
import type { Runtime } from './runtime';
import { selectTranslator } from './selectors';
import type { DataUpdate } from './state';
import { showToast, showUndoToast } from './toastActions';
import { updateData } from './updateData';

type BagUpdate = (items: BagItem[]) => BagItem[];

function createDataUpdate(update: BagUpdate): DataUpdate {
  return (data) => ({ ...data, bagItems: update(data.bagItems) });
}

function updateBag(runtime: Runtime, update: BagUpdate): void {
  updateData(runtime, createDataUpdate(update));
}

export function toggleBagItem(runtime: Runtime, { id, checked }: BagItem): void {
  updateBag(runtime, (items) => setItemsChecked(items, [id], !checked));
  const isAllPacked = runtime.store.getState().data.bagItems.every((item) => item.checked);
  runtime.services.haptics.play(isAllPacked ? 'success' : 'selection');
}

export function uncheckAllBagItems(runtime: Runtime): void {
  const state = runtime.store.getState();
  const ids = state.data.bagItems.filter(({ checked }) => checked).map(({ id }) => id);
  updateBag(runtime, (items) => setItemsChecked(items, ids, false));
  const undo = createDataUpdate((items) => setItemsChecked(items, ids, true));
  showUndoToast(runtime, selectTranslator(state)('bag.unchecked'), undo);
}

/** Confirms with a toast, since the new row is usually off screen. */
export function addBagItem(runtime: Runtime, fields: BagItemFields): void {
  const t = selectTranslator(runtime.store.getState());
  const id = createId(runtime.services.clock.getNow());
  updateBag(runtime, (items) => addCustomItem(items, id, fields));
  showToast(runtime, t('bag.added', { group: t(`bag.groups.${fields.group}`) }));
}

export function editBagItem(runtime: Runtime, id: string, fields: BagItemFields): void {
  updateBag(runtime, (items) => editCustomItem(items, id, fields));
}

export function moveBagItem(runtime: Runtime, id: string, offset: MoveOffset): void {
  updateBag(runtime, (items) => moveCustomItem(items, id, offset));
  runtime.services.haptics.play('selection');
}

export function deleteBagItem(runtime: Runtime, item: CustomBagItem): void {
  const t = selectTranslator(runtime.store.getState());
  updateBag(runtime, (items) => removeCustomItem(items, item.id));
  const undo = createDataUpdate((items) => upsertById(items, item));
  showUndoToast(runtime, t('bag.deleted', { label: item.label }), undo);
}
