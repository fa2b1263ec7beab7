import type { Page } from 'playwright-core';

import { ICON_NAMES } from '@/lib/icon-names';

import type { Shot } from './side-by-side';
import { alarmFrom } from '../call-system/alarm-from';
import { raiseOpeningAlarms } from '../call-system/opening-scene';
import { FACILITY } from '../sample/facility';
import { RESIDENTS } from '../sample/sources';
import { STAFF } from '../sample/staff';
import { alarmRow, button, field } from '../stage/chromium';
import type { MapleCourt } from '../stage/maple-court';

const ANIMATION_MS = 1000;

async function shoot(phone: Page): Promise<Shot> {
  await phone.waitForTimeout(ANIMATION_MS);
  return { png: await phone.screenshot({ animations: 'disabled' }) };
}

const openTab = (phone: Page, name: string) => phone.getByRole('tab', { name }).click();

export async function alarmsScene(phone: Page, { callSystem, advance }: MapleCourt) {
  const { open } = await raiseOpeningAlarms(callSystem);
  const openDetail = () => alarmRow(phone, 'Apt 104').getByText('Apt 104').click();

  // A launch is when the phone reads the server's clock, which has jumped.
  await advance(50);
  await phone.reload();
  await alarmRow(phone, 'Apt 104').waitFor();
  const byDay = await shoot(phone);
  await phone.emulateMedia({ colorScheme: 'dark' });
  const byNight = await shoot(phone);
  await phone.emulateMedia({ colorScheme: 'light' });

  await openDetail();
  await button(phone, 'Accept').click();
  await button(phone, 'Hand back').waitFor();
  await advance(40);
  await callSystem.api.reset(open.alarm.id);
  for (const { id } of await callSystem.coworkers.dana.alarms()) {
    if (id !== open.alarm.id) await callSystem.api.cancel(id);
  }
  await advance(268);
  await phone.reload();
  await phone.getByText('Device reset').waitFor();
  const detail = await shoot(phone);

  await button(phone, 'Complete').click();
  await phone.getByRole('checkbox', { name: 'Toileting' }).click();
  await phone.getByRole('checkbox', { name: 'Transfer' }).click();
  await field(phone, 'Note').fill(
    'Walked back to her chair with the frame. Nurse told about the dizziness.',
  );
  return [byDay, detail, await shoot(phone), byNight];
}

export async function teamScene(phone: Page, { callSystem }: MapleCourt) {
  const { dana, tomas, grace } = callSystem.coworkers;
  const group = [STAFF.jo.id, STAFF.dana.id, STAFF.tomas.id];
  await grace.send([STAFF.jo.id], 'Can you cover my break at 11?');
  await dana.send([STAFF.jo.id], 'Pharmacy delivery is at the desk');
  await dana.send(group, 'Family is visiting 104 at noon. Can someone help her get ready?');
  await tomas.send(group, 'I am with Walter for a while');

  await openTab(phone, 'Directory');
  const directory = await shoot(phone);
  await openTab(phone, 'Settings');
  const settings = await shoot(phone);
  await openTab(phone, 'Messages');
  const conversations = await shoot(phone);

  await phone.getByText('Dana, Tomás').click();
  await field(phone, 'Message').fill('I will take it after this round');
  await button(phone, 'Send').click();
  await dana.send(group, 'Thank you');
  await callSystem.api.raise(alarmFrom(RESIDENTS.rosa));
  return [directory, conversations, await shoot(phone), settings];
}

export async function iconsScene(phone: Page, { callSystem: { api } }: MapleCourt) {
  const colorOf = (icon: string) =>
    FACILITY.alarmTypes.find((type) => type.icon === icon)?.colorHex ?? '#1E293B';
  await api.putFacility({
    ...FACILITY,
    escalationRules: [],
    alarmTypes: ICON_NAMES.map((icon) => ({
      id: icon,
      name: icon,
      icon,
      colorHex: colorOf(icon),
      priority: 5,
      deferrable: false,
    })),
  });

  const shots: Shot[] = [];
  for (const icon of ICON_NAMES) {
    const { alarm } = await api.raise({
      ...alarmFrom(RESIDENTS.mei, { typeId: icon }),
      imageId: null,
    });
    const tile = phone.getByTestId('tile').filter({ has: phone.getByTestId(`icon-${icon}`) });
    shots.push({ png: await tile.screenshot(), caption: icon });
    await api.cancel(alarm.id);
  }
  return shots;
}
