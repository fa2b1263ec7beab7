import { dotted } from '@/lib/words';
import { zoneNames } from '@/lib/zones';
import type { User } from '@contract/accounts';

import { EVERY_ZONE, FACILITY } from './facility';

export const TEST_PASSWORD = 'maplecourt';

export type StaffMember = Pick<User, 'id' | 'displayName' | 'role' | 'colorHex' | 'zoneIds'> & {
  username: string;
};

const caregiver = (
  username: string,
  displayName: string,
  colorHex: string,
  zoneIds: string[],
): StaffMember => ({ id: username, username, displayName, role: 'caregiver', colorHex, zoneIds });

export const STAFF = {
  jo: caregiver('jreyes', 'Jo Reyes', '#0369A1', ['east', 'garden']),
  priya: caregiver('pnair', 'Priya Nair', '#0F766E', ['east', 'garden']),
  tomas: caregiver('talves', 'Tomás Alves', '#B45309', ['east', 'garden']),
  grace: caregiver('gmensah', 'Grace Mensah', '#1D4ED8', ['west']),
  lena: caregiver('lkowalski', 'Lena Kowalski', '#A21CAF', ['memory']),
  sam: caregiver('sortiz', 'Sam Ortiz', '#4D7C0F', ['west']),
  /** The charge nurse. She has every zone, so she sees every alarm. */
  dana: {
    id: 'dbrooks',
    username: 'dbrooks',
    displayName: 'Dana Brooks',
    role: 'webUser',
    colorHex: '#7C3AED',
    zoneIds: EVERY_ZONE,
  },
} satisfies Record<string, StaffMember>;

/** The caregivers whom the stand-in leaves for a person to play. */
export const PHONE_LOGINS = [STAFF.jo, STAFF.priya, STAFF.sam, STAFF.lena];

export const zonesOf = ({ zoneIds }: StaffMember) => dotted(...zoneNames(FACILITY.zones, zoneIds));
