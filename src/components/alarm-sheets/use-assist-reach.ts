import { useMe } from '@/hooks/use-shift';
import { useDirectory, useFacility } from '@/hooks/use-stores';
import { assistAudience, callsFor } from '@contract/alarm-rules';

/** How many coworkers a staff assist would ring if it were sent now. */
export function useAssistReach() {
  const me = useMe();
  const facilityZoneIds = useFacility(({ zones }) => zones.map((zone) => zone.id));
  const assist = {
    sourceType: 'staffAssist',
    status: 'open',
    clearedAt: null,
    raisedBy: me.id,
    audienceZoneIds: assistAudience(me.zoneIds, facilityZoneIds),
  } as const;

  return useDirectory(
    ({ users }) =>
      [...users.values()].filter((user) => user.reachable && callsFor(assist, user)).length,
  );
}
