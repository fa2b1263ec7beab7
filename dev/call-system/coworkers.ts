import { signIn } from './sign-in';
import { STAFF } from '../sample/staff';

/** The people who are already at work, so that the directory is not all offline. */
export async function signInCoworkers(serverUrl: string) {
  const [dana, tomas, grace] = await Promise.all([
    signIn(serverUrl, STAFF.dana),
    signIn(serverUrl, STAFF.tomas),
    signIn(serverUrl, STAFF.grace),
  ]);
  await Promise.all([dana.goOnDuty(), tomas.goOnDuty()]);
  return { dana, tomas, grace };
}
