import { useLocalSearchParams } from 'expo-router';

import { fromSegment } from '@/lib/routes';

export const useRouteId = () => fromSegment(useLocalSearchParams<{ id: string }>().id);
