import { fireEvent, screen } from 'expo-router/testing-library';
import { settle } from '../renderApp';

/** The rendered row at `index`, where 0 is the newest contraction. */
export function getRow(index: number) {
  const row = screen.getAllByTestId('contraction-row')[index];
  if (!row) throw new Error(`History has no row at index ${index}`);
  return row;
}

export function getRowLabels(): string[] {
  return screen.getAllByTestId('contraction-row').map((row) => row.props.accessibilityLabel);
}

export async function pressRow(index: number): Promise<void> {
  fireEvent.press(getRow(index));
  await settle();
}

export async function triggerRowAction(index: number, actionName: string): Promise<void> {
  fireEvent(getRow(index), 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
}
