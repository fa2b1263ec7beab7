import { createRoot } from 'react-dom/client';

import { ConsolePane } from './console-pane';
import { PhonePane } from './phones/phone-pane';
import { stayConnected } from './stores/live';

void stayConnected();

createRoot(document.body).render(
  <>
    <ConsolePane />
    <PhonePane />
  </>,
);
