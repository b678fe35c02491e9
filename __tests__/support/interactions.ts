import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './system';

/** Presses the control with `role` and `name`, then flushes the writes and renders that follow. */
export async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime();
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}
