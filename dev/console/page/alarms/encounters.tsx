import type { Encounter } from '@contract/call-system';

import { Card } from '../card';
import { duration, timeOfDay } from '../format';
import { AlarmRow } from './alarm-row';
import { StatusChip } from './status-chip';
import { useLive } from '../stores/live';

function EncounterRow({ encounter }: { encounter: Encounter }) {
  const moments = {
    Raised: encounter.raisedAt,
    Reset: encounter.clearedAt,
    Finished: encounter.completedAt ?? encounter.cancelledAt,
  };
  return (
    <AlarmRow
      alarm={encounter}
      trailing={<strong title="Encounter time">{duration(encounter.encounterSeconds)}</strong>}
    >
      <p className="facts">
        <StatusChip alarm={encounter} />
        {encounter.encounterFlagged && (
          <span className="chip" data-tone="warning">
            Flagged
          </span>
        )}
      </p>
      <dl className="moments">
        {Object.entries(moments).map(([name, at]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{at ? timeOfDay(at) : '–'}</dd>
          </div>
        ))}
      </dl>
      {encounter.notes.map((note) => (
        <div key={note.id} className="note">
          {note.presetNotes.map(({ id, label, activityCode }) => (
            <span key={id} className="activity">
              {label} <span className="muted">{activityCode}</span>
            </span>
          ))}
          {note.customText && <q>{note.customText}</q>}
        </div>
      ))}
    </AlarmRow>
  );
}

export function Encounters() {
  const report = useLive((live) => live.report);
  if (!report) return null;

  const { summary, items } = report;
  const figures = {
    'Average encounter': summary.averageEncounterSeconds,
    'Median encounter': summary.medianEncounterSeconds,
    'Average response': summary.averageResponseSeconds,
  };
  const counts = (['completed', 'cancelled', 'undocumented'] as const)
    .filter((outcome) => summary[outcome] > 0)
    .map((outcome) => `${summary[outcome]} ${outcome}`);

  return (
    <Card title="Finished encounters" hint={counts.join(' · ')}>
      <dl className="figures">
        {Object.entries(figures).map(([name, seconds]) => (
          <div key={name}>
            <dt>{name}</dt>
            <dd>{duration(seconds)}</dd>
          </div>
        ))}
      </dl>
      {items.length === 0 && (
        <p className="empty">
          None yet. An encounter runs from the device’s reset to Complete on the phone.
        </p>
      )}
      <ul>
        {items.toReversed().map((encounter) => (
          <EncounterRow key={encounter.id} encounter={encounter} />
        ))}
      </ul>
    </Card>
  );
}
