import { fireEvent, screen } from 'expo-router/testing-library';
import { addCustomItems, checkItems, fillBagToLimit } from '../../dev/scenarios/bagScenarios';
import { createOnboardedData } from '../../dev/scenarios/builders';
import { createEarlyLabour } from '../../dev/scenarios/labourScenarios';
import { NOW } from '../constants';
import { readStoredData } from '../readStoredData';
import { relaunchApp, renderApp, settle } from '../renderApp';
import { press, timeContraction, typeText } from '../userActions';

const CUSTOM_DATA = addCustomItems(createOnboardedData(), [
  { group: 'documents', label: 'Permit' },
  { group: 'documents', label: 'Scan' },
]);

/** The labels of the rows that follow the three built-in documents. */
function getCustomLabels(): string[] {
  const rows = screen.getAllByRole('checkbox').slice(3, 5);
  return rows.map((row) => row.props.accessibilityLabel);
}

test('acceptance check 8: three ticks and a custom item read 3/24, also after a restart', async () => {
  const fakes = await renderApp();
  await press('Bag', 'tab');
  expect(screen.getByText('0/23')).toBeOnTheScreen();
  for (const name of ['Maternity notes', 'Birth plan', 'Loose nightdress']) {
    await press(name, 'checkbox');
  }
  await press('Add');
  await typeText('What to pack', '  Parking   permit ');
  await press('Documents', 'radio');
  await press('Save');
  expect(screen.getByText('3/24')).toBeOnTheScreen();

  await relaunchApp(fakes, { url: '/bag' });
  expect(screen.getByText('3/24')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Birth plan' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Parking permit' })).not.toBeChecked();
});

test('a name that is too long is refused and stays in the field', async () => {
  await renderApp({ url: '/bag-item' });
  await typeText('What to pack', 'x'.repeat(61));
  await press('Save');
  expect(screen.getByText('Shorten it to 60 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What to pack')).toHaveDisplayValue('x'.repeat(61));
});

test('a double tap on Save adds one item', async () => {
  const fakes = await renderApp({ url: '/bag-item' });
  await typeText('What to pack', 'Pillow');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await press('Save');
  expect((await readStoredData(fakes.storage)).bagItems).toHaveLength(24);
});

test('a custom item is renamed and moved with its buttons', async () => {
  await renderApp({ data: CUSTOM_DATA, url: '/bag' });
  await press('Edit Permit');
  await press('Rename');
  await typeText('What to pack', 'Pass');
  await press('Save');
  await press('Move down');
  expect(getCustomLabels()).toEqual(['Scan', 'Pass']);
  expect(screen.getByRole('button', { name: 'Move down' })).toBeDisabled();
});

test('a screen reader moves a custom item through its actions', async () => {
  await renderApp({ data: CUSTOM_DATA, url: '/bag' });
  const row = screen.getByRole('checkbox', { name: 'Scan' });
  expect(row.props.accessibilityActions).toMatchObject(
    ['Move up', 'Rename', 'Delete'].map((label) => ({ label })),
  );
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await settle();
  expect(getCustomLabels()).toEqual(['Scan', 'Permit']);
});

test('Undo restores a deleted item with its position and its tick', async () => {
  await renderApp({ data: checkItems(CUSTOM_DATA, ['custom-0']), url: '/bag' });
  await press('Edit Permit');
  await press('Delete');
  expect(screen.getByText('0/24')).toBeOnTheScreen();
  await press('Undo');
  expect(getCustomLabels()).toEqual(['Permit', 'Scan']);
  expect(screen.getByText('1/25')).toBeOnTheScreen();
});

test('a packed bag says so, and unticking it can be undone', async () => {
  await renderApp({ data: checkItems(createOnboardedData()), url: '/bag' });
  await press('Untick everything');
  expect(screen.getByText('0/23')).toBeOnTheScreen();
  expect(screen.queryByText('All packed')).toBeNull();
  await press('Undo');
  expect(screen.getByText('All packed')).toBeOnTheScreen();
});

test('at 200 custom items the bag says how to make room', async () => {
  await renderApp({ data: fillBagToLimit(createOnboardedData()), url: '/bag' });
  expect(screen.getByText(/Delete one to add another/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  await press('Edit Item 1');
  await press('Delete');
  expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
});

test('with 223 items, few rows are mounted and neither a timer tap nor a tick re-renders them', async () => {
  await renderApp({ data: fillBagToLimit(createEarlyLabour(NOW)), url: '/bag' });
  const getRowProps = () => screen.getByRole('checkbox', { name: 'Birth plan' }).props;
  const getProgressProps = () => screen.getByLabelText('0 of 223 packed').props;
  const [rowProps, progressProps] = [getRowProps(), getProgressProps()];
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  await timeContraction(40);
  expect(getProgressProps()).toBe(progressProps);
  await press('Maternity notes', 'checkbox');
  expect(getRowProps()).toBe(rowProps);
});
