import type { Alarm } from '@contract/alarms';

import { Card } from '../card';
import { timeOfDay } from '../format';
import { AlarmRow } from './alarm-row';
import { StatusChip } from './status-chip';
import { callSystem, useConnected, useLive } from '../stores/live';
import { attempt } from '../stores/notice';

function DeviceReset({ alarm }: { alarm: Alarm }) {
  if (alarm.sourceType === 'staffAssist') return null;
  if (alarm.clearedAt) {
    return (
      <span className="muted was-reset">
        Device reset
        <br />
        {timeOfDay(alarm.clearedAt)}
      </span>
    );
  }
  return (
    <button className="button" onClick={() => attempt(() => callSystem.reset(alarm.id))}>
      Reset device
    </button>
  );
}

export function ActiveAlarms() {
  const alarms = useLive((live) => live.alarms);
  const connected = useConnected();
  return (
    <Card title="Active alarms" hint="In every zone">
      {connected && alarms.length === 0 && (
        <p className="empty">All quiet. Raise an alarm above.</p>
      )}
      <ul>
        {alarms.map((alarm) => (
          <AlarmRow
            key={alarm.id}
            alarm={alarm}
            trailing={
              <div className="actions">
                <DeviceReset alarm={alarm} />
                <button
                  className="button plain"
                  onClick={() => attempt(() => callSystem.cancel(alarm.id))}
                >
                  Cancel
                </button>
              </div>
            }
          >
            <p className="facts">
              <StatusChip alarm={alarm} />
              {timeOfDay(alarm.raisedAt)}
            </p>
          </AlarmRow>
        ))}
      </ul>
    </Card>
  );
}
