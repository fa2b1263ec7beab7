import { SendHorizontal } from 'lucide-react';
import { type SubmitEvent, useEffect, useState } from 'react';

import { dateAndTime } from '../format';
import { isOwn, markRead, type Thread } from './threads';
import { useLive } from '../stores/live';
import { attempt } from '../stores/notice';

function Composer({ thread }: { thread: Thread }) {
  const nurse = useLive((live) => live.nurse);
  const [draft, setDraft] = useState('');
  const [sending, setSending] = useState(false);

  function send(event: SubmitEvent) {
    event.preventDefault();
    if (!nurse) return;
    const memberIds = thread.members.map((member) => member.id);
    setSending(true);
    attempt(() =>
      nurse
        .send(memberIds, draft)
        .then(() => setDraft(''))
        .finally(() => setSending(false)),
    );
  }

  return (
    <form className="composer" onSubmit={send}>
      <input
        className="grow"
        type="text"
        aria-label="Message"
        placeholder={`Message ${thread.title}`}
        value={draft}
        readOnly={sending}
        onChange={(event) => setDraft(event.target.value)}
      />
      <button className="button primary" disabled={!nurse || sending || !draft.trim()}>
        <SendHorizontal size={17} />
        Send
      </button>
    </form>
  );
}

export function OpenThread({ thread }: { thread: Thread }) {
  const { title, members, messages, unread } = thread;
  const colourOf = (userId: string) => members.find((member) => member.id === userId)?.colorHex;

  useEffect(() => {
    if (unread > 0) markRead(messages);
  }, [unread, messages]);

  return (
    <div className="thread">
      <div className="messages" role="log" aria-label={`Messages with ${title}`}>
        {messages.length === 0 && <p className="empty">No messages with {title} yet. Say hello.</p>}
        <ul>
          {messages.map((message) => (
            <li
              key={message.id}
              className="bubble"
              data-own={isOwn(message)}
              style={{ color: colourOf(message.senderId) }}
            >
              {!isOwn(message) && <strong>{message.senderName}</strong>}
              <p>{message.body}</p>
              <time dateTime={message.sentAt}>{dateAndTime(message.sentAt)}</time>
            </li>
          ))}
        </ul>
      </div>
      <Composer thread={thread} />
    </div>
  );
}
