import { useState } from 'react';

import { useSetup } from '../stores/setup';

export const SCREEN = { width: 390, height: 844 };

/** To a browser, localhost and 127.0.0.1 are two sites, and another site's frame may get no storage. */
function onThisHost(address: string) {
  const url = new URL(address);
  url.hostname = location.hostname;
  return url.href;
}

/** One preview. The dev entry gives each frame name its own storage and push token. */
export function Phone({ number, scale }: { number: number; scale: number }) {
  const previewUrl = useSetup((setup) => setup.previewUrl);
  const [loaded, setLoaded] = useState(false);

  return (
    <div className="phone" style={{ width: SCREEN.width * scale, height: SCREEN.height * scale }}>
      {previewUrl && (
        <iframe
          name={`phone-${number}`}
          title={`Phone ${number}`}
          src={onThisHost(previewUrl)}
          allow="autoplay"
          style={{ ...SCREEN, transform: `scale(${scale})` }}
          onLoad={() => setLoaded(true)}
        />
      )}
      {!loaded && (
        <div className="starting">
          <img src="/mark.svg" alt="" />
          <strong>Starting the app</strong>
          <p>The first build takes about a minute.</p>
        </div>
      )}
    </div>
  );
}
