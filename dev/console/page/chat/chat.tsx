import { Users } from 'lucide-react';
import { useState } from 'react';

import { initials } from '@/lib/words';
import type { Presence } from '@contract/accounts';
import { STAFF } from '@dev/sample/staff';

import { Card } from '../card';
import { OpenThread } from './open-thread';
import { type Thread, useThreads } from './threads';

const PRESENCE: Record<Presence, string> = {
  onDuty: 'On duty',
  loggedIn: 'Logged in',
  offline: 'Offline',
};

function ThreadSummary({ thread: { title, members, unread } }: { thread: Thread }) {
  const person = members.length === 1 ? members[0] : undefined;
  return (
    <>
      <span
        className="avatar"
        style={{ background: person?.colorHex }}
        data-presence={person?.presence}
      >
        {person ? initials(title) : <Users size={16} />}
      </span>
      <span className="grow">
        <strong>{title}</strong>
        <span className="muted">{person ? PRESENCE[person.presence] : 'Group'}</span>
      </span>
      {unread > 0 && <span className="badge">{unread}</span>}
    </>
  );
}

export function Chat() {
  const threads = useThreads();
  const [openKey, setOpenKey] = useState(STAFF.jo.id);
  const open = threads.find((thread) => thread.key === openKey);

  return (
    <Card title="Web client" hint={`You are ${STAFF.dana.displayName}, the charge nurse.`}>
      <div className="chat">
        <nav aria-label="Conversations">
          {threads.map((thread) => (
            <button
              key={thread.key}
              aria-label={thread.title}
              aria-current={thread === open}
              onClick={() => setOpenKey(thread.key)}
            >
              <ThreadSummary thread={thread} />
            </button>
          ))}
        </nav>
        {open && <OpenThread key={open.key} thread={open} />}
      </div>
    </Card>
  );
}
