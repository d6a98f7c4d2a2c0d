import { act, fireEvent, screen } from 'expo-router/testing-library';
import { SECOND_MS } from '@/domain/time';
import { NativeDateTimePicker } from '@/services/DateTimePicker';
import { advanceTime, settle } from './renderApp';

type Role = 'button' | 'tab' | 'radio' | 'switch' | 'checkbox' | 'link';

/** Presses the control that a screen reader calls `name`. */
export async function press(name: string | RegExp, role: Role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Opens the date or time button called `name` and picks `at` in the system picker. */
export async function pickDateTime(name: string | RegExp, at: number): Promise<void> {
  await press(name);
  const { onChange, onClose } = screen.UNSAFE_getByType(NativeDateTimePicker).props;
  act(() => {
    onChange(at);
    onClose();
  });
  await settle();
}

/** Presses Start, waits `durationSec` and presses Stop. */
export async function timeContraction(durationSec: number): Promise<void> {
  await press('Start contraction');
  await advanceTime(durationSec * SECOND_MS);
  await press('Stop');
}
