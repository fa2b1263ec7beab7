import { useEffect, useState } from 'react';

import { hasCode } from '@/api/request-error';
import type { AlarmDetail } from '@contract/alarms';

import { useServices } from './use-services';
import { useAlarms, useIsCurrent } from './use-stores';

export type DetailProblem = 'gone' | 'failed';

/** An alarm, live, with its timeline and notes, which are fetched again whenever it changes. */
export function useAlarmDetail(alarmId: string) {
  const { api, stores } = useServices();
  const entry = useAlarms(({ ledger }) => ledger.get(alarmId));
  const isCurrent = useIsCurrent();
  const [detail, setDetail] = useState<AlarmDetail | null>(null);
  const [problem, setProblem] = useState<DetailProblem | null>(null);
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    const request = new AbortController();
    api.alarms.get(alarmId, request.signal).then(
      (fetched) => {
        const { timeline, notes, ...alarm } = fetched;
        setDetail(fetched);
        setProblem(null);
        stores.alarms.getState().hear(alarm);
      },
      (error: unknown) => {
        if (!request.signal.aborted) setProblem(hasCode(error, 'not_found') ? 'gone' : 'failed');
      },
    );
    return () => request.abort();
  }, [api, stores, alarmId, entry, isCurrent, retries]);

  return { alarm: entry?.alarm, detail, problem, retry: () => setRetries(retries + 1) };
}
