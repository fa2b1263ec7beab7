import { PHONE_LOGINS, TEST_PASSWORD, zonesOf } from '../sample/staff';

const row = (...cells: string[]) => `  ${cells.map((cell) => cell.padEnd(20)).join('')}`.trimEnd();

export function welcome(addresses: Record<string, string>) {
  return [
    '',
    'Domelight is running. Open the console, which has the app beside it.',
    '',
    ...Object.entries(addresses).map(([name, url]) => row(name, url)),
    '',
    `Test logins, all with the password "${TEST_PASSWORD}":`,
    '',
    ...PHONE_LOGINS.map((member) => row(member.username, member.displayName, zonesOf(member))),
    '',
    'Ctrl-C stops everything.',
    '',
  ].join('\n');
}
