import { t } from 'i18next';

import { nameOrYou } from '@/lib/alarm-text';
import { timeText } from '@/lib/time-text';
import { capitalised, dotted } from '@/lib/words';
import { zoneNames } from '@/lib/zones';
import type { AlarmDetail, AlarmNote, TimelineEntry } from '@contract/alarms';
import type { Zone } from '@contract/facility';

export interface Step {
  at: string;
  kind: TimelineEntry['kind'] | 'note';
  title: string;
  body?: string;
}

function wordsFor(entry: TimelineEntry, zones: Zone[], myId: string): Pick<Step, 'title' | 'body'> {
  const name = 'userId' in entry ? nameOrYou(entry.userId, entry.userName, myId) : '';

  switch (entry.kind) {
    case 'escalated': {
      const added = zoneNames(zones, entry.addedZoneIds).join(', ');
      return {
        title: t('detail.timeline.escalated', { level: entry.level }),
        body: added && t('detail.timeline.alsoSentTo', { zones: added }),
      };
    }
    case 'handedBack':
      return {
        title: t('detail.timeline.handedBack'),
        body: capitalised(t(`detail.timeline.handedBackBecause.${entry.reason}`, { name })),
      };
    case 'deferred': {
      const until = t('detail.timeline.until', { time: timeText(entry.until) });
      return {
        title: t('detail.timeline.deferred', { name }),
        body: dotted(until, entry.reason, entry.text),
      };
    }
    case 'cancelled':
      return { title: t(`detail.cancelled.${entry.reason}`) };
    default:
      return { title: t(`detail.timeline.${entry.kind}`, { name }) };
  }
}

function noteStep(note: AlarmNote, myId: string): Step {
  const activities = dotted(...note.presetNotes.map((preset) => preset.label));
  return {
    at: note.createdAt,
    kind: 'note',
    title: t('detail.timeline.note', { name: nameOrYou(note.authorId, note.authorName, myId) }),
    body: [activities, note.customText].filter(Boolean).join('\n'),
  };
}

/** The raise is timed by the call system's clock, which may be ahead of the server's. */
const orderOf = (step: Step) => (step.kind === 'raised' ? 0 : Date.parse(step.at));

/** An alarm's changes and notes as one story, oldest first. */
export const timelineSteps = (
  { timeline, notes }: AlarmDetail,
  zones: Zone[],
  myId: string,
): Step[] =>
  [
    ...timeline.map((entry) => ({
      at: entry.at,
      kind: entry.kind,
      ...wordsFor(entry, zones, myId),
    })),
    ...notes.map((note) => noteStep(note, myId)),
  ].sort((a, b) => orderOf(a) - orderOf(b));
