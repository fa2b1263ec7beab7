import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Sending the same words again repeats their id, so the server keeps one copy. Changed words get a
 * new id, because the server would answer the old one with what it already has.
 */
export function useRequestId() {
  const [last, setLast] = useState<{ id: string; content: string } | null>(null);

  function withId<Request extends object>(request: Request) {
    const content = JSON.stringify(request);
    const id = last?.content === content ? last.id : randomUUID();
    setLast({ id, content });
    return { ...request, id };
  }

  return { withId, lastId: last?.id };
}
