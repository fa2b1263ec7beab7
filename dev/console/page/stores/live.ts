import { create } from 'zustand';

import type { User } from '@contract/accounts';
import type { Alarm } from '@contract/alarms';
import type { EncounterReport } from '@contract/call-system';
import type { Conversation, Message } from '@contract/chat';
import { callSystemApi } from '@dev/call-system/api';
import { signIn, type StaffClient } from '@dev/call-system/sign-in';
import { STAFF } from '@dev/sample/staff';

import { loadSetup, useSetup } from './setup';

const RECONNECT_MS = 2000;

export const callSystem = callSystemApi(window.location.origin);

interface Live {
  /** The charge nurse's sign-in, through which the console watches. Null while disconnected. */
  nurse: StaffClient | null;
  alarms: Alarm[];
  report: EncounterReport | null;
  users: User[];
  conversations: (Conversation & { messages: Message[] })[];
}

export const useLive = create<Live>(() => ({
  nurse: null,
  alarms: [],
  report: null,
  users: [],
  conversations: [],
}));

export const useConnected = () => useLive((live) => live.nurse !== null);

async function wholeReport(cursor?: string): Promise<EncounterReport> {
  const page = await callSystem.encounters({ from: useSetup.getState().encountersFrom, cursor });
  if (!page.nextCursor) return page;
  const rest = await wholeReport(page.nextCursor);
  return { ...rest, items: [...page.items, ...rest.items] };
}

async function conversationsWithMessages(nurse: StaffClient) {
  const conversations = await nurse.conversations();
  return Promise.all(
    conversations.map(async (each) => ({ ...each, messages: await nurse.messages(each.id) })),
  );
}

async function refetch(nurse: StaffClient) {
  const [alarms, report, users, conversations] = await Promise.all([
    nurse.alarms(),
    wholeReport(),
    nurse.users(),
    conversationsWithMessages(nurse),
  ]);
  if (nurse.socket.connected) useLive.setState({ nurse, alarms, report, users, conversations });
}

/** The facility is small, so any event refetches all of it. Ends when the link or a fetch fails. */
async function watch() {
  await loadSetup();
  const nurse = await signIn(window.location.origin, STAFF.dana);

  // One after another, so that a slow reply cannot overwrite a newer one.
  let refetches: Promise<unknown> = Promise.resolve();
  const queueRefetch = () => {
    refetches = refetches.then(() => refetch(nurse)).catch(() => nurse.socket.close());
  };
  queueRefetch();
  nurse.socket.onAny(queueRefetch);

  await new Promise((resolve) => nurse.socket.once('disconnect', resolve));
  nurse.socket.close();
  useLive.setState({ nurse: null });
}

/** Signs in afresh each time, which outlives both a restart and the end of the nurse's shift. */
export async function stayConnected() {
  await watch().catch(console.warn);
  setTimeout(stayConnected, RECONNECT_MS);
}
