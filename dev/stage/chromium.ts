import { type Browser, chromium, type FrameLocator, type Page } from 'playwright-core';
import which from 'which';

import { type StaffMember, TEST_PASSWORD } from '../sample/staff';

export const launchChromium = async () =>
  chromium.launch({
    executablePath: await which(process.env.CHROMIUM ?? 'chromium'),
    args: ['--font-render-hinting=none'],
  });

interface Look {
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
}

/** The preview at a phone's size, with storage of its own. */
export async function openPhone(browser: Browser, previewUrl: string, look: Look = {}) {
  const { colorScheme = 'light', width = 390, height = 844 } = look;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    locale: 'en-US',
    colorScheme,
  });
  await page.goto(previewUrl);
  return page;
}

type Phone = Page | FrameLocator;

export const button = (phone: Phone, name: string) =>
  phone.getByRole('button', { name, exact: true });

export const field = (phone: Phone, name: string) =>
  phone.getByRole('textbox', { name, exact: true });

export const alarmRow = (phone: Phone, location: string) =>
  phone.getByTestId('alarm-row').filter({ hasText: location, visible: true });

export async function signIn(phone: Phone, serverUrl: string, { username }: StaffMember) {
  await field(phone, 'Server address').fill(serverUrl);
  await field(phone, 'Username').fill(username);
  await field(phone, 'Password').fill(TEST_PASSWORD);
  await button(phone, 'Sign in').click();
  await phone.getByRole('switch', { name: 'On duty' }).click();
  await phone.getByRole('switch', { name: 'On duty', checked: true }).waitFor();
}
