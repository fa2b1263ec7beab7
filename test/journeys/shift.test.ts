import { alarmFrom } from '@dev/call-system/alarm-from';
import { startConsole } from '@dev/console/start';
import { RESIDENTS } from '@dev/sample/sources';
import { STAFF } from '@dev/sample/staff';
import { serveBuiltPreview } from '@dev/stage/built-preview';
import { alarmRow, button, field, launchChromium, signIn } from '@dev/stage/chromium';
import { startMapleCourt } from '@dev/stage/maple-court';

const BUNDLING_MS = 15 * 60_000;

let preview, browser, court, devConsole, page, jo, priya, complaints;

beforeAll(async () => {
  preview = await serveBuiltPreview();
  browser = await launchChromium();
}, BUNDLING_MS);

afterAll(async () => {
  await browser?.close();
  await preview?.close();
});

// Each journey starts as a newcomer would: in the console, with two phones side by side.
beforeEach(async () => {
  court = await startMapleCourt(preview.url);
  devConsole = await startConsole({ ...court, port: 0, previewUrl: preview.url });
  page = await browser.newPage({ viewport: { width: 1600, height: 1000 } });
  complaints = [];
  page.on('pageerror', (error) => complaints.push(error.message));
  page.on(
    'console',
    (line) => ['warning', 'error'].includes(line.type()) && complaints.push(line.text()),
  );

  await page.goto(devConsole.url);
  await button(page, 'Add second phone').click();
  jo = page.frameLocator('[name=phone-1]');
  priya = page.frameLocator('[name=phone-2]');
  await signIn(jo, court.serverUrl, STAFF.jo);
  await signIn(priya, court.serverUrl, STAFF.priya);
});

afterEach(async () => {
  await page.close();
  await devConsole.stop();
  await court.close();
  expect(complaints).toEqual([]);
});

const sees = (where, text) => where.getByText(text).filter({ visible: true }).first().waitFor();

async function accept(phone, location) {
  const acceptButton = button(alarmRow(phone, location), 'Accept');
  // A slow press, because a row ignores taps for its first half second.
  await acceptButton.click({ delay: 1000 });
}

test('a pendant call is accepted, reset, completed and reported, as a second phone watches', async () => {
  await button(page, 'Raise alarm').click();
  await sees(alarmRow(priya, 'Apt 116'), 'Rosa Delgado');

  await accept(jo, 'Apt 116');
  await sees(priya, 'Accepted by Jo Reyes');

  await button(page, 'Reset device').click();
  await button(jo, 'Complete').click();
  await jo.getByRole('checkbox', { name: 'Toileting' }).click();
  await field(jo, 'Note').fill('Walked back to her chair.');
  await court.advance(270);
  await button(jo, 'Complete').click();
  await sees(priya, 'No active alarms in your zones');

  await sees(page.getByRole('region', { name: 'Finished encounters' }), '4m 30s');
  expect((await court.callSystem.api.encounters({})).items).toMatchObject([
    { encounterSeconds: 270, activityCodes: ['ADL-TOI'], acceptedByName: 'Jo Reyes' },
  ]);
});

test('a fall that needs a second person brings one', async () => {
  await court.callSystem.api.raise(alarmFrom(RESIDENTS.walter, { typeId: 'fall' }));
  await accept(jo, 'Apt 109');
  await sees(jo, 'Accepted by you');

  await button(jo, 'Staff assist').click();
  await field(jo, 'Message').fill('Need a second person to lift');
  await button(jo, 'Send').click();
  await accept(priya, 'From Jo Reyes');

  await sees(alarmRow(jo, 'From you'), 'Accepted by Priya Nair');
  expect(await alarmRow(priya, 'From Jo Reyes').innerText()).toContain('Apt 109');
});

test("a resident's photo is drawn on the row", async () => {
  await court.callSystem.api.raise(alarmFrom(RESIDENTS.mei));
  await jo.getByTestId('badge').waitFor();
  const photo = alarmRow(jo, 'Apt 104').locator('img');
  expect(await photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(100);
});

test('a phone and the charge nurse talk', async () => {
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Jo Reyes' }).click();
  await field(page, 'Message').fill('Pharmacy is at the desk');
  await button(page, 'Send').click();

  await jo.getByRole('tab', { name: 'Messages, 1 unread' }).click();
  await jo.getByText('Pharmacy is at the desk').click();
  await field(jo, 'Message').fill('On my way <b>now</b>');
  await button(jo, 'Send').click();

  const log = page.getByRole('log', { name: 'Messages with Jo Reyes' });
  await sees(log, 'On my way');
  expect(await log.innerText()).toContain('On my way <b>now</b>');
});
