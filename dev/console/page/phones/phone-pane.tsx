import { Minus, Plus } from 'lucide-react';
import { useCallback, useState } from 'react';

import { STAFF } from '@dev/sample/staff';

import { Phone, SCREEN } from './phone';
import { SignInHint, TestLogins } from './test-logins';

export function PhonePane() {
  const [twoPhones, setTwoPhones] = useState(false);
  const [scale, setScale] = useState(1);

  const fitHeight = useCallback((room: HTMLDivElement) => {
    const observer = new ResizeObserver(() =>
      setScale(Math.min(1, room.clientHeight / SCREEN.height)),
    );
    observer.observe(room);
    return () => observer.disconnect();
  }, []);

  return (
    <aside className="phone-pane" aria-label="Phones">
      <header>
        <button className="button" onClick={() => setTwoPhones(!twoPhones)}>
          {twoPhones ? <Minus size={16} /> : <Plus size={16} />}
          {twoPhones ? 'Remove second phone' : 'Add second phone'}
        </button>
        <TestLogins />
      </header>
      <div className="phones" ref={fitHeight}>
        <Phone number={1} scale={scale} />
        {twoPhones && <Phone number={2} scale={scale} />}
      </div>
      <footer>
        <SignInHint member={STAFF.jo} />
        {twoPhones && <SignInHint member={STAFF.priya} />}
      </footer>
    </aside>
  );
}
