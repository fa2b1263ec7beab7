import type { AlarmType } from '@contract/call-system';

import { Card } from '../card';
import { attempt } from '../stores/notice';
import { recolour, useSetup } from '../stores/setup';

function ColourPicker({ type }: { type: AlarmType }) {
  // React's onChange fires all through a drag; the browser's own waits for the choice.
  function saveOnChoice(input: HTMLInputElement) {
    const save = () => attempt(() => recolour(type.id, input.value));
    input.addEventListener('change', save);
    return () => input.removeEventListener('change', save);
  }

  return (
    <input
      key={type.colorHex}
      ref={saveOnChoice}
      type="color"
      aria-label={`Colour of ${type.name}`}
      defaultValue={type.colorHex}
    />
  );
}

export function TypeColours() {
  const alarmTypes = useSetup((setup) => setup.alarmTypes);
  return (
    <Card
      title="Type colours"
      hint="An alarm keeps the colour it was raised with, so raise a new one."
    >
      <ul className="tiles">
        {alarmTypes.map((type) => (
          <li key={type.id}>
            <ColourPicker type={type} />
            <div className="grow">
              <strong>{type.name}</strong>
              <p className="muted">
                {type.colorHex.toUpperCase()} · P{type.priority}
              </p>
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
