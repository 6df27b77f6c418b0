import { act, fireEvent, screen } from '@testing-library/react-native';

/** Enough for a request, the render of its result and the request that this render starts. */
const RENDER_PASS_COUNT = 4;

/** Advances the fake timers by `durationMs`, then lets pending requests and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function tapControl(name: string | RegExp, role = 'button') {
  // Of several matches, the last is on the topmost screen or sheet.
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
