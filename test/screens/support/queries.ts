import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

type Name = string | RegExp;

/** Presses a control once it is there and can be pressed. */
export async function tap(name: Name, { role = 'button', inside = () => screen } = {}) {
  fireEvent.press(await waitFor(() => inside().getByRole(role, { name, disabled: false })));
}

export const openTab = async (name: string) =>
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d|$)`)));

export const field = (label: string) =>
  screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');

export async function type(label: string, text: string) {
  await waitFor(() => expect(field(label)).toBeDefined());
  await act(async () => fireEvent.changeText(field(label), text));
}

export const shows = async (text: Name) => expect(await screen.findByText(text)).toBeOnTheScreen();

// Counted, because Jest is slow to print an element each time a retried check fails.
export const stopsShowing = (text: Name) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** What a screen reader says for each row of the alarm list, from the top. */
export function rowSentences() {
  const topOf = (element) => element.props.style?.top ?? topOf(element.parent);
  return screen
    .queryAllByTestId('alarm-row')
    .sort((a, b) => topOf(a) - topOf(b))
    .map((element) => element.props.accessibilityLabel);
}

/** Queries within the row of the alarm at a location. */
export function row(location: string) {
  const found = screen
    .getAllByTestId('alarm-row')
    .map(within)
    .find((each) => each.queryByText(location));
  if (!found) throw new Error(`No alarm at ${location} is listed`);
  return found;
}

export const findRow = (location: string) => waitFor(() => row(location));

export async function openAlarm(location: string) {
  fireEvent.press((await findRow(location)).getByText(location));
  await screen.findByText('Raised');
}

/** Moves the phone's stopwatch past the moment in which a row that has just moved ignores taps. */
export function letRowsSettle() {
  const ahead = performance.now() - Date.now() + 1000;
  jest.spyOn(performance, 'now').mockImplementation(() => Date.now() + ahead);
}

export async function acceptFromList(location: string) {
  await waitFor(() => row(location).getByRole('button', { name: 'Accept', disabled: false }));
  letRowsSettle();
  fireEvent.press(row(location).getByRole('button', { name: 'Accept' }));
}

export const pullToRefresh = () =>
  act(() => screen.getByTestId('alarm-list').props.refreshControl.props.onRefresh());

/** Closes the open sheet the way a screen reader's escape gesture does. */
export const closeSheet = () => fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
