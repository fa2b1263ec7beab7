import { notificationAsync } from 'expo-haptics';
import { Dimensions, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { acceptFromList, openAlarm, screen, shows, tap, useApp, waitFor } from './support';

jest.mock('expo-haptics');
jest.mock('react-native-reanimated/lib/module/hook/useReducedMotion');

const { server, app } = useApp();

const styleOf = (element) => StyleSheet.flatten(element.props.style);

const controlsUnder48Points = () =>
  screen
    .getAllByRole(/^(button|switch|radio|checkbox)$/)
    .filter((control) => styleOf(control).position !== 'absolute')
    .filter((control) => !((styleOf(control).minHeight ?? styleOf(control).height) >= 48))
    .map((control) => control.props.accessibilityLabel);

test('every control on the way from the list to Defer is at least 48 points tall', async () => {
  await server.callSystem.raise({ typeId: 'callButton' });
  await app.signIn();
  await shows('Apt 104');
  const onList = controlsUnder48Points();
  await openAlarm('Apt 104');
  const onDetail = controlsUnder48Points();
  await tap('Defer');

  expect([...onList, ...onDetail, ...controlsUnder48Points()]).toEqual([]);
});

test('at 200% text, a capped title does not keep a line height that would go on growing', async () => {
  const window = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({ width: 320, height: 640, scale: 2, fontScale: 2 });
  await app.signIn();
  const { fontSize, lineHeight } = styleOf(screen.getByRole('heading', { name: 'Alarms' }));
  window.mockRestore();

  expect({ fontSize, lineHeight }).toEqual({ fontSize: 26, lineHeight: undefined });
});

test.each([
  ['an escalated chip pulses', false, 1],
  ['it is still when the phone asks for reduced motion', true, 0],
])('%s', async (_name, isReduced, pulses) => {
  useReducedMotion.mockReturnValue(isReduced);
  await server.callSystem.raise();
  await server.advance({ minutes: 2 });
  await app.signIn();
  await shows('Escalated · level 1');
  expect(screen.queryAllByTestId('pulse')).toHaveLength(pulses);
});

test('an action answers with a haptic', async () => {
  await server.callSystem.raise();
  await app.signIn();
  notificationAsync.mockClear();
  await acceptFromList('Apt 104');
  await waitFor(() => expect(notificationAsync.mock.calls).toEqual([['success']]));
});
