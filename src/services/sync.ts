import type { Stores } from '@/stores';

import { catchUpOnConnect } from './catch-up';
import type { Connection } from './connection';

/** Keeps alarms, facility and directory in step with the server. Returns "refresh now". */
export function createSync(connection: Connection, stores: Stores) {
  const { alarms, facility, directory, link, session } = stores;

  const refetch = catchUpOnConnect(
    connection,
    (signal) => [alarms, facility, directory].map((store) => store.getState().refetch(signal)),
    (status) => link.setState({ status }),
  );

  connection.onSocket((socket) => {
    socket.on('alarm:new', alarms.getState().hear);
    socket.on('alarm:update', alarms.getState().hear);
    socket.on('presence', directory.getState().hear);
    socket.on('config', () => void refetch());
  });

  directory.subscribe(({ users }) => {
    const { shift, updateUser } = session.getState();
    const me = shift && users.get(shift.user.id);
    if (me) updateUser(me);
  });

  return function refresh() {
    connection.retryNow();
    return refetch();
  };
}
