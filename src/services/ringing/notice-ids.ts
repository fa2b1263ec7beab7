import type { Destination } from '@/stores/destination-store';

const SCREENS = { alarm: 'alarm', complete: 'alarm', chat: 'chat' } as const;

/** An id says where a tap leads, because the app that gets the tap may be a new launch. */
export const noticeId = (kind: keyof typeof SCREENS, id: string) => `${kind}:${id}`;

export function destinationOf(id: string): Destination | null {
  for (const [kind, screen] of Object.entries(SCREENS)) {
    if (id.startsWith(`${kind}:`)) return { screen, id: id.slice(kind.length + 1) };
  }
  return null;
}
