import { Siren } from 'lucide-react';
import { useState } from 'react';

import { alarmFrom } from '@dev/call-system/alarm-from';
import { FACILITY } from '@dev/sample/facility';
import { RESIDENTS, type Source, SOURCES } from '@dev/sample/sources';

import { Card } from '../card';
import { SourcePicture } from '../source-picture';
import { callSystem } from '../stores/live';
import { attempt, showNotice } from '../stores/notice';

const usualCall = (source: Source) => ({
  source,
  typeId: source.typeIds[0],
  location: source.location,
});

export function RaiseForm() {
  // Rosa lives in Jo's zones, and has none of the opening alarms.
  const [call, setCall] = useState(usualCall(RESIDENTS.rosa));
  const types = FACILITY.alarmTypes.filter((type) => call.source.typeIds.includes(type.id));

  async function raise() {
    const { alertedCount, warnings } = await callSystem.raise(alarmFrom(call.source, call));
    const caregivers = alertedCount === 1 ? 'caregiver' : 'caregivers';
    showNotice(
      warnings.length > 0
        ? {
            tone: 'warning',
            text: `Alarm raised. ${warnings.map(({ message }) => message).join(' ')}`,
          }
        : { tone: 'done', text: `Alarm raised. It calls ${alertedCount} ${caregivers}.` },
    );
  }

  return (
    <Card
      title="Raise an alarm"
      hint="Accept it on a phone, reset its device here, then complete it."
    >
      <div className="sources" role="radiogroup" aria-label="Resident or device">
        {SOURCES.map((source) => (
          <label key={source.id}>
            <input
              className="covering"
              type="radio"
              name="source"
              checked={source === call.source}
              onChange={() => setCall(usualCall(source))}
            />
            <SourcePicture source={source} />
            <span className="name">{source.name}</span>
          </label>
        ))}
      </div>
      <div className="raise-fields">
        <div className="field">
          <label htmlFor="type">Alarm type</label>
          <select
            id="type"
            value={call.typeId}
            onChange={(event) => setCall({ ...call, typeId: event.target.value })}
          >
            {types.map((type) => (
              <option key={type.id} value={type.id}>
                {type.name} · P{type.priority}
                {type.deferrable && ' · deferrable'}
              </option>
            ))}
          </select>
        </div>
        <div className="field">
          <label htmlFor="location">Location</label>
          <select
            id="location"
            value={call.location}
            onChange={(event) => setCall({ ...call, location: event.target.value })}
          >
            {FACILITY.zones.flatMap((zone) =>
              zone.locations.map((location) => (
                <option key={location} value={location}>
                  {location} · {zone.name}
                </option>
              )),
            )}
          </select>
        </div>
        <button className="button danger" onClick={() => attempt(raise)}>
          <Siren size={18} />
          Raise alarm
        </button>
      </div>
    </Card>
  );
}
