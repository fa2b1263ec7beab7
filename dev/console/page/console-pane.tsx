import { MessageCircle, Palette, Siren } from 'lucide-react';
import { Activity, useState } from 'react';

import { FACILITY } from '@dev/sample/facility';

import { ActiveAlarms } from './alarms/active-alarms';
import { Encounters } from './alarms/encounters';
import { RaiseForm } from './alarms/raise-form';
import { Chat } from './chat/chat';
import { useThreads } from './chat/threads';
import { NoticeToast } from './notice-toast';
import { Pictures } from './setup/pictures';
import { TypeColours } from './setup/type-colours';
import { useConnected } from './stores/live';

export function ConsolePane() {
  const [openTab, setOpenTab] = useState('Alarms');
  const connected = useConnected();
  const unread = useThreads().reduce((sum, thread) => sum + thread.unread, 0);

  const tabs = [
    {
      name: 'Alarms',
      Icon: Siren,
      panel: (
        <>
          <RaiseForm />
          <div className="columns">
            <ActiveAlarms />
            <Encounters />
          </div>
        </>
      ),
    },
    {
      name: 'Pictures and colours',
      Icon: Palette,
      panel: (
        <>
          <Pictures />
          <TypeColours />
        </>
      ),
    },
    { name: 'Chat', Icon: MessageCircle, badge: unread, panel: <Chat /> },
  ];

  return (
    <main className="console">
      <header className="masthead">
        <img src="/mark.svg" alt="Domelight" />
        <div className="grow">
          <h1>{FACILITY.name}</h1>
          <p className="muted">Stand-in call system</p>
        </div>
        <span className="chip" role="status" data-tone={connected ? 'good' : 'warning'}>
          {connected ? 'Connected' : 'Connecting to the server…'}
        </span>
      </header>
      <div className="tabs" role="tablist">
        {tabs.map(({ name, Icon, badge = 0 }) => (
          <button
            key={name}
            role="tab"
            aria-selected={name === openTab}
            onClick={() => setOpenTab(name)}
          >
            <Icon size={17} />
            {name}
            {badge > 0 && <span className="badge">{badge}</span>}
          </button>
        ))}
      </div>
      {tabs.map(({ name, panel }) => (
        <Activity key={name} mode={name === openTab ? 'visible' : 'hidden'}>
          <div className="panel" role="tabpanel" aria-label={name}>
            {panel}
          </div>
        </Activity>
      ))}
      <NoticeToast />
    </main>
  );
}
