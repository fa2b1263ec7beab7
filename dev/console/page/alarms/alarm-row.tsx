import { Siren } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';

import { dotted } from '@/lib/words';
import type { Alarm } from '@contract/alarms';

import { useLive } from '../stores/live';

/** The server wants a token for a picture, and an `img` cannot send one. */
function Thumbnail({ path }: { path: string }) {
  const nurse = useLive((live) => live.nurse);
  const [url, setUrl] = useState<string>();

  useEffect(() => {
    nurse?.picture(path).then((blob) => setUrl(URL.createObjectURL(blob)), console.warn);
  }, [nurse, path]);

  return url && <img src={url} alt="" onLoad={() => URL.revokeObjectURL(url)} />;
}

interface AlarmRowProps {
  alarm: Alarm;
  trailing: ReactNode;
  children: ReactNode;
}

export function AlarmRow({ alarm, trailing, children }: AlarmRowProps) {
  const who = alarm.residentName ?? alarm.raisedByName;
  const whereAndWho = dotted(alarm.location, who);
  return (
    <li className="alarm" aria-label={dotted(alarm.typeName, whereAndWho)}>
      <span className="band" style={{ background: alarm.typeColorHex }} />
      <span className="picture">
        {alarm.thumbnailUrl ? <Thumbnail path={alarm.thumbnailUrl} /> : <Siren size={18} />}
      </span>
      <div className="grow">
        <p className="heading">
          <strong>{whereAndWho}</strong>
          <span className="muted">{alarm.typeName}</span>
        </p>
        {children}
      </div>
      {trailing}
    </li>
  );
}
