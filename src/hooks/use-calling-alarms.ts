import { callsFor } from '@contract/alarm-rules';

import { useMe } from './use-shift';
import { useAlarms } from './use-stores';

/** The alarms that call for the user, most pressing first. */
export function useCallingAlarms() {
  const me = useMe();
  return useAlarms(({ active }) => active.filter((alarm) => callsFor(alarm, me)));
}
