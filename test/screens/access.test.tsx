import { Dimensions, StyleSheet } from 'react-native';

import { openAlarm, screen, shows, tap, useApp } from './support';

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
