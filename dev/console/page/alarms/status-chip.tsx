import type { Alarm } from '@contract/alarms';

function describe(alarm: Alarm) {
  switch (alarm.status) {
    case 'open':
      return alarm.clearedAt
        ? { tone: 'quiet', text: 'Not yet documented' }
        : { tone: 'calling', text: 'Open' };
    case 'escalated':
      return { tone: 'urgent', text: `Escalated · level ${alarm.escalationLevel}` };
    case 'accepted':
      return { tone: 'good', text: `Accepted by ${alarm.acceptedByName}` };
    case 'deferred':
      return { tone: 'quiet', text: 'Deferred' };
    case 'completed':
      return { tone: 'good', text: `Completed by ${alarm.acceptedByName}` };
    case 'cancelled':
      return {
        tone: 'quiet',
        text: alarm.cancelReason === 'undocumented' ? 'Never documented' : 'Cancelled',
      };
  }
}

export function StatusChip({ alarm }: { alarm: Alarm }) {
  const { tone, text } = describe(alarm);
  return (
    <span className="chip" data-tone={tone}>
      {text}
    </span>
  );
}
