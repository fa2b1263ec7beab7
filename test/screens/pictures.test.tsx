import { readFileSync } from 'node:fs';

import { StatusBar } from 'expo-status-bar';

import { ICON_NAMES } from '@/lib/icon-names';
import { FACILITY } from '@test/harness';

import {
  findRow,
  fireEvent,
  openAlarm,
  openTab,
  screen,
  shows,
  tap,
  useApp,
  waitFor,
} from './support';

const { server, app } = useApp();
const { callSystem } = server;

const upload = (file = 'mark.png') =>
  callSystem.putImage('mei', readFileSync(`assets/images/${file}`), 'image/png');

const photoUri = () => screen.getByTestId('photo').props.source.uri;
const showsTile = () =>
  waitFor(() => expect(screen.getByTestId('tile')).toHaveStyle({ backgroundColor: '#EA580C' }));

async function listAlarmWithPhoto() {
  await upload();
  const alarm = await callSystem.raise({ imageId: 'mei' });
  await app.signIn();
  await screen.findByTestId('badge');
  return alarm;
}

test('with no photo, an alarm shows its icon on a tile of its colour', async () => {
  await callSystem.raise();
  await app.signIn();
  await showsTile();
  expect(screen.getByTestId('icon-pendant')).toBeOnTheScreen();
});

test('a photo is kept in memory only', async () => {
  await listAlarmWithPhoto();
  expect(screen.getByTestId('photo').props.cachePolicy).toBe('memory');
});

test('a picture uploaded after its alarm appears on the row', async () => {
  await callSystem.raise({ imageId: 'mei' });
  await app.signIn();
  await showsTile();
  await upload();
  expect(await screen.findByTestId('badge')).toBeOnTheScreen();
});

test('a replaced picture changes on the row', async () => {
  await listAlarmWithPhoto();
  const before = photoUri();
  await upload('notification-icon.png');
  await waitFor(() => expect(photoUri()).not.toBe(before));
});

test('a deleted picture gives way to the tile', async () => {
  await listAlarmWithPhoto();
  await callSystem.deleteImage('mei');
  await showsTile();
});

test('a photo that fails gives way to the tile', async () => {
  await listAlarmWithPhoto();
  fireEvent(screen.getByTestId('photo'), 'error');
  await showsTile();
});

test('a photo that failed is tried again on reconnect', async () => {
  await listAlarmWithPhoto();
  fireEvent(screen.getByTestId('photo'), 'error');
  await app.loseLink();
  await app.regainLink();
  expect(await screen.findByTestId('badge')).toBeOnTheScreen();
});

test("the next alarm in a row's place does not show the last resident", async () => {
  const withPhoto = await listAlarmWithPhoto();
  await app.loseLink();
  await callSystem.cancel(withPhoto.id);
  await callSystem.raise({ location: 'Apt 112' });

  await app.regainLink();

  expect((await findRow('Apt 112')).queryByTestId(/photo|badge/)).toBeNull();
});

test('the strip shows the same photo and icon as the row', async () => {
  await listAlarmWithPhoto();
  const onRow = photoUri();

  await openTab('Settings');

  await screen.findByTestId('badge');
  expect(photoUri()).toBe(onRow);
  expect(screen.getByTestId('icon-pendant')).toBeOnTheScreen();
});

test("the detail's header is in the type's colour", async () => {
  await callSystem.raise();
  await app.signIn();
  await openAlarm('Apt 104');
  expect(screen.getByTestId('detail-header')).toHaveStyle({ backgroundColor: '#EA580C' });
});

test.each([
  ['#000000', 'light'],
  ['#FFFF00', 'dark'],
])('over a header of %s the status bar is %s', async (colorHex, style) => {
  await callSystem.putFacility({ alarmTypes: [{ ...FACILITY.alarmTypes[0], colorHex }] });
  await callSystem.raise();
  await app.signIn();
  await openAlarm('Apt 104');
  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style).toBe(style);
});

test('tapping the photo on the detail opens the larger picture', async () => {
  const alarm = await listAlarmWithPhoto();
  await openAlarm('Apt 104');

  await tap('Open the picture');

  fireEvent(await screen.findByTestId('photo-room'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  const photo = await screen.findByLabelText('Picture for Mei Tanaka');
  expect(photo.props.source.uri).toBe(app.wifi.url + alarm.imageUrl);
});

test('a picture that is deleted while it is open says so', async () => {
  await listAlarmWithPhoto();
  await openAlarm('Apt 104');
  await tap('Open the picture');
  await callSystem.deleteImage('mei');
  await shows('This picture has been removed');
});

test('every icon name has a drawing of its own', async () => {
  const [pendant] = FACILITY.alarmTypes;
  await callSystem.putFacility({
    alarmTypes: ICON_NAMES.map((icon) => ({ ...pendant, id: icon, icon })),
  });
  await app.signIn();
  const drawings = new Set();

  for (const name of ICON_NAMES) {
    const alarm = await callSystem.raise({ typeId: name });
    const icon = await screen.findByTestId(`icon-${name}`);
    drawings.add(
      icon
        .findAll((shape) => shape.props.d)
        .map((shape) => shape.props.d)
        .join(),
    );
    await callSystem.cancel(alarm.id);
  }

  expect(drawings.size).toBe(19);
});
