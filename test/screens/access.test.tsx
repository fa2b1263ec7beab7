import { notificationAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { setTextScale } from '@test/fakes/fake-display';

import { acceptFromList, openAlarm, screen, shows, tap, useApp, waitFor } from './support';

jest.mock('expo-haptics');
jest.mock('react-native-reanimated/lib/module/hook/useReducedMotion');

const { server, app } = useApp();

const styleOf = (element) => StyleSheet.flatten(element.props.style);

const hasSomethingBeside = (element) =>
  element.props.testID !== 'alarm-row' &&
  (styleOf(element)?.flexDirection === 'row' || hasSomethingBeside(element.parent));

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
  setTextScale(2);
  await app.signIn();
  const { fontSize, lineHeight } = styleOf(screen.getByRole('heading', { name: 'Alarms' }));

  expect({ fontSize, lineHeight }).toEqual({ fontSize: 26, lineHeight: undefined });
});

test.each([
  ["a row's location stands beside its picture", 1, true],
  ['at 200% text it has the whole width of the row', 2, false],
])('%s', async (_name, scale, isBeside) => {
  setTextScale(scale);
  await server.callSystem.raise();
  await app.signIn();
  expect(hasSomethingBeside(await screen.findByText('Apt 104'))).toBe(isBeside);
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
