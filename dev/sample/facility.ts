import type { FacilityRequest } from '@contract/call-system';

const alarmType = (id: string, name: string, colorHex: string, icon: string, priority: number) => ({
  id,
  name,
  colorHex,
  icon,
  priority,
  // At Maple Court, only what is not urgent may be put off.
  deferrable: priority >= 4,
});

const apartments = (...numbers: number[]) => numbers.map((number) => `Apt ${number}`);
const after = (afterSeconds: number, ...zoneIds: string[]) => ({ afterSeconds, zoneIds });
export const EVERY_ZONE = ['east', 'west', 'memory', 'garden'];

export const FACILITY = {
  name: 'Maple Court',
  zones: [
    {
      id: 'east',
      name: 'East Wing',
      locations: [
        ...apartments(104, 109, 112, 116, 121),
        'Apt 121 bathroom',
        'Dining room',
        'East kitchenette',
      ],
    },
    {
      id: 'west',
      name: 'West Wing',
      locations: [...apartments(201, 206, 214), 'Library', 'Laundry room'],
    },
    {
      id: 'memory',
      name: 'Memory Care',
      locations: ['Suite 3', 'Suite 7', 'Respite suite', 'Sun room'],
    },
    { id: 'garden', name: 'Garden', locations: ['Garden patio', 'Garden door', 'Greenhouse'] },
  ],
  alarmTypes: [
    alarmType('fall', 'Fall detected', '#BE185D', 'fall', 1),
    alarmType('smoke', 'Smoke', '#7F1D1D', 'smoke', 1),
    alarmType('pendant', 'Pendant', '#EA580C', 'pendant', 2),
    alarmType('bathroom', 'Bathroom pull cord', '#7C3AED', 'pullCord', 2),
    alarmType('wander', 'Wander alert', '#F0ABFC', 'wander', 2),
    alarmType('bed', 'Bed exit', '#FACC15', 'bed', 3),
    alarmType('chair', 'Chair exit', '#84CC16', 'chair', 3),
    alarmType('callButton', 'Call button', '#0F766E', 'callButton', 4),
    alarmType('door', 'Door opened', '#A16207', 'door', 5),
    alarmType('water', 'Water leak', '#22D3EE', 'water', 5),
    alarmType('checkIn', 'Missed check-in', '#64748B', 'checkIn', 6),
    alarmType('battery', 'Low battery', '#2563EB', 'battery', 8),
  ],
  escalationRules: [
    { typeId: 'battery', steps: [] },
    { typeId: 'smoke', steps: [after(30, ...EVERY_ZONE)] },
    { typeId: 'fall', steps: [after(60, ...EVERY_ZONE)] },
    // Nobody is stationed outdoors, so the garden's calls spread soonest.
    { zoneId: 'garden', steps: [after(45, 'west'), after(180, ...EVERY_ZONE)] },
    { zoneId: 'east', steps: [after(120, 'west'), after(180, ...EVERY_ZONE)] },
    { zoneId: 'west', steps: [after(120, 'east'), after(180, ...EVERY_ZONE)] },
    { zoneId: 'memory', steps: [after(90, 'west'), after(180, ...EVERY_ZONE)] },
  ],
  presetNotes: [
    { id: 'toileting', label: 'Toileting', activityCode: 'ADL-TOI' },
    { id: 'transfer', label: 'Transfer', activityCode: 'ADL-TRF' },
    { id: 'medication', label: 'Medication', activityCode: 'MED-AST' },
    { id: 'dressing', label: 'Dressing', activityCode: 'ADL-DRS' },
    { id: 'fallCheck', label: 'Fall check', activityCode: 'SAF-FAL' },
    { id: 'food', label: 'Food or drink', activityCode: 'ADL-EAT' },
    { id: 'reassurance', label: 'Reassurance', activityCode: 'SOC-REA' },
    { id: 'mistake', label: 'Pressed by mistake', activityCode: 'NO-CARE' },
  ],
  deferReasons: [
    { id: 'busy', label: 'With another resident' },
    { id: 'medicationRound', label: 'Medication round' },
    { id: 'waitingForHelp', label: 'Waiting for help' },
  ],
  deferOptions: [{ minutes: 5 }, { minutes: 10 }, { minutes: 15 }],
} satisfies FacilityRequest;
