import { CALL_SYSTEM_KEY, PASSWORD, signInAt } from '@test/harness';
import { runSql } from '@test/harness/database';
import { useServerProcesses } from '@test/harness/server-processes';

import { sendRaw } from './every-route';

const processes = useServerProcesses();

/** Its second line is dressed as a stack frame, which the log does keep. */
const PRIVATE = 'Tanaka\n    at Tanaka';

let server, jo, held, chat;
beforeEach(async () => {
  server = await processes.start({ LOG_LEVEL: 'info' });
  await server.callSystem.loadTestFacility();
  jo = await signInAt(server.url, 'jo');
  held = await jo.accept((await server.callSystem.raise({ residentName: null })).id);
  chat = await jo.openConversation(['dana']);
});

const sendPrivateText = () =>
  Promise.allSettled([
    server.callSystem.raise({ residentName: PRIVATE }),
    jo.addNote(held.id, { customText: PRIVATE }),
    jo.send(chat.id, PRIVATE),
  ]);

async function wholeLog() {
  await server.kill('SIGTERM');
  return server.output();
}

test('the fullest log holds no private text, password, token or key', async () => {
  await sendPrivateText();
  await sendRaw(`${server.url}/auth/login`, 'POST', undefined, '{"password": Tanaka}');

  const log = await wholeLog();
  expect(log).toContain('/auth/login');
  expect(log).not.toMatch(new RegExp(['Tanaka', PASSWORD, jo.token, CALL_SYSTEM_KEY].join('|')));
});

test.each([
  ['details', (column) => `${column} is null`],
  ['message', (column) => `${column}::integer > 0`],
])('a database error is logged without the private text in its %s', async (_where, condition) => {
  const columns = { alarms: 'resident_name', alarm_notes: 'custom_text', messages: 'body' };
  for (const [table, column] of Object.entries(columns)) {
    await runSql(processes.databaseUrl, `alter table ${table} add check (${condition(column)})`);
  }
  await sendPrivateText();

  const log = await wholeLog();
  expect(log.match(/"type":"DatabaseError"/g)).toHaveLength(3);
  expect(log).not.toContain('Tanaka');
});
