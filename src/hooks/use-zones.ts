import { zoneNames } from '@/lib/zones';

import { useFacility } from './use-stores';

export const useZoneNames = (zoneIds: string[]) =>
  useFacility(({ zones }) => zoneNames(zones, zoneIds));
