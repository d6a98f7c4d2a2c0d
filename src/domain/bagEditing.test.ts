import { addCustomItems, fillBagToLimit } from '../../dev/scenarios/bagScenarios';
import { createOnboardedData } from '../../dev/scenarios/builders';
import { createBuiltInBagItems, getGroupItems, type BagGroup, type BagItem } from './bag';
import { addCustomItem, editCustomItem, moveCustomItem, removeCustomItem } from './bagEditing';

const BUILT_IN_DOCUMENTS = ['maternityNotes', 'identification', 'birthPlan'];

const { bagItems } = addCustomItems(createOnboardedData(), [
  { group: 'documents', label: 'Permit' },
  { group: 'documents', label: 'Scan' },
]);

function getLabels(items: BagItem[], group: BagGroup = 'documents'): string[] {
  return getGroupItems(items, group).map(({ label }) => label);
}

test('the bag starts with 23 distinct items', () => {
  expect(new Set(createBuiltInBagItems().map(({ id }) => id)).size).toBe(23);
});

test('a new item goes to the end of its group', () => {
  expect(getLabels(bagItems)).toEqual([...BUILT_IN_DOCUMENTS, 'Permit', 'Scan']);
});

test('item 201 is refused until one is deleted', () => {
  const fullItems = fillBagToLimit(createOnboardedData()).bagItems;
  const fields = { group: 'baby', label: 'Mittens' } as const;
  expect(fullItems).toHaveLength(223);
  expect(addCustomItem(fullItems, 'new', fields)).toBe(fullItems);
  const items = addCustomItem(removeCustomItem(fullItems, 'custom-0'), 'new', fields);
  expect(getLabels(items, 'baby').at(-1)).toBe('Mittens');
});

test('a renamed item keeps its position', () => {
  const items = editCustomItem(bagItems, 'custom-0', { group: 'documents', label: 'Pass' });
  expect(getLabels(items)).toEqual([...BUILT_IN_DOCUMENTS, 'Pass', 'Scan']);
});

test('an item that changes its group goes to the end of the new one', () => {
  const items = editCustomItem(bagItems, 'custom-0', { group: 'partner', label: 'Permit' });
  expect(getLabels(items)).not.toContain('Permit');
  expect(getLabels(items, 'partner').at(-1)).toBe('Permit');
});

test('an item moves past a built-in one', () => {
  expect(getLabels(moveCustomItem(bagItems, 'custom-0', -1)).slice(2)).toEqual([
    'Permit',
    'birthPlan',
    'Scan',
  ]);
});

test('an item stops at either end of its group', () => {
  const topItems = [1, 2, 3].reduce((items) => moveCustomItem(items, 'custom-0', -1), bagItems);
  expect(getLabels(topItems)[0]).toBe('Permit');
  expect(moveCustomItem(topItems, 'custom-0', -1)).toBe(topItems);
  expect(moveCustomItem(bagItems, 'custom-1', 1)).toBe(bagItems);
});

test('two items with the same order can still be swapped', () => {
  const tiedItems = bagItems.map((item) => (item.builtIn ? item : { ...item, order: 3 }));
  expect(getLabels(moveCustomItem(tiedItems, 'custom-1', -1)).slice(3)).toEqual(['Scan', 'Permit']);
});

test('a move replaces only the two swapped records', () => {
  const items = moveCustomItem(bagItems, 'custom-1', -1);
  expect(items.filter((item) => !bagItems.includes(item))).toHaveLength(2);
});

test('a built-in item cannot be renamed, moved or deleted', () => {
  expect(editCustomItem(bagItems, 'hat', { group: 'baby', label: 'Cap' })).toBe(bagItems);
  expect(moveCustomItem(bagItems, 'hat', 1)).toBe(bagItems);
  expect(removeCustomItem(bagItems, 'hat')).toBe(bagItems);
});
