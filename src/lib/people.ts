import { t } from 'i18next';

import type { Presence, User } from '@contract/accounts';
import type { Zone } from '@contract/facility';

import { agoText } from './time-text';
import { dotted, matchesSearch } from './words';
import { zoneNames } from './zones';

const PRESENCE_ORDER: Presence[] = ['onDuty', 'loggedIn', 'offline'];

const alphabet = new Intl.Collator();

/** Where someone works: their zones, or the web client. */
export const postText = (user: User, zones: Zone[]) =>
  user.role === 'webUser'
    ? t('directory.webClient')
    : dotted(...zoneNames(zones, user.zoneIds)) || t('directory.noZones');

export const lastSeenText = ({ reachable, lastSeenAt }: User, now: number) =>
  !reachable && lastSeenAt ? t('directory.lastSeen', { when: agoText(lastSeenAt, now) }) : '';

/** The people who match a search, grouped by presence and in order of name. */
export function findPeople(users: User[], zones: Zone[], search: string) {
  const found = users
    .filter((user) => matchesSearch(`${user.displayName} ${postText(user, zones)}`, search))
    .sort((a, b) => alphabet.compare(a.displayName, b.displayName));

  return PRESENCE_ORDER.map((presence) => ({
    presence,
    people: found.filter((user) => user.presence === presence),
  })).filter(({ people }) => people.length > 0);
}
