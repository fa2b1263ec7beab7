import type { FacilityRequest, UserRequest } from '@contract/call-system';

export const CALL_SYSTEM_KEY = 'the-key-of-the-call-system-in-tests';
export const PASSWORD = 'lamp over the door';
export const START_TIME = '2027-01-07T10:00:00.000Z';

export const FACILITY = {
  name: 'Maple Court',
  callSystemSilenceSeconds: 100_000_000,
  zones: [
    { id: 'east', name: 'East Wing', locations: ['Apt 104', 'Apt 112', 'Dining room'] },
    { id: 'west', name: 'West Wing', locations: ['Apt 201'] },
    { id: 'garden', name: 'Garden', locations: [] },
  ],
  alarmTypes: [
    {
      id: 'pendant',
      name: 'Pendant',
      colorHex: '#EA580C',
      icon: 'pendant',
      priority: 2,
      deferrable: false,
    },
    {
      id: 'callButton',
      name: 'Call button',
      colorHex: '#2563EB',
      icon: 'callButton',
      priority: 5,
      deferrable: true,
    },
  ],
  escalationRules: [{ zoneId: 'east', steps: [{ afterSeconds: 120, zoneIds: ['west'] }] }],
  presetNotes: [
    { id: 'toileting', label: 'Toileting', activityCode: 'ADL-TOI' },
    { id: 'transfer', label: 'Transfer', activityCode: 'ADL-TRA' },
    { id: 'medication', label: 'Medication', activityCode: 'MED' },
  ],
  deferReasons: [{ id: 'busy', label: 'With another resident' }],
  deferOptions: [{ minutes: 5 }, { minutes: 10 }],
} satisfies FacilityRequest;

/** By id, which is also the username. */
export const USERS: Record<string, Omit<UserRequest, 'username'>> = {
  jo: { displayName: 'Jo Reyes', role: 'caregiver', zoneIds: ['east'], colorHex: '#2563EB' },
  priya: { displayName: 'Priya Nair', role: 'caregiver', zoneIds: ['east'], colorHex: '#0D9488' },
  tomas: { displayName: 'Tomás Alves', role: 'caregiver', zoneIds: ['west'], colorHex: '#7C3AED' },
  dana: { displayName: 'Dana Brooks', role: 'webUser', zoneIds: [], colorHex: '#A16207' },
};
