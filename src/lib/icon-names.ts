import type { Alarm } from '@contract/alarms';

export const ICON_NAMES = [
  'pendant',
  'callButton',
  'pullCord',
  'bathroom',
  'bed',
  'chair',
  'fall',
  'door',
  'window',
  'wander',
  'motion',
  'smoke',
  'water',
  'temperature',
  'checkIn',
  'medication',
  'battery',
  'signalLost',
  'staffAssist',
] as const;

export type IconName = (typeof ICON_NAMES)[number];

const FALLBACKS: Record<Alarm['sourceType'], IconName> = {
  pendant: 'pendant',
  callStation: 'callButton',
  staffAssist: 'staffAssist',
};

/** "Pull cord" and "pull_cord" both name `pullCord`. A name that is not ours falls back. */
export function iconNameOf({ icon, sourceType }: Pick<Alarm, 'icon' | 'sourceType'>) {
  const wanted = icon?.replace(/[\s_-]/g, '').toLowerCase();
  return ICON_NAMES.find((name) => name.toLowerCase() === wanted) ?? FALLBACKS[sourceType];
}
