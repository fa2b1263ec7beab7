import { KeyRound } from 'lucide-react';

import { PHONE_LOGINS, type StaffMember, TEST_PASSWORD, zonesOf } from '@dev/sample/staff';

export function SignInHint({ member }: { member: StaffMember }) {
  return (
    <p className="grow muted">
      Sign in as <code>{member.username}</code> with password <code>{TEST_PASSWORD}</code>
    </p>
  );
}

export function TestLogins() {
  return (
    <>
      <button className="button" popoverTarget="logins">
        <KeyRound size={16} />
        Test logins
      </button>
      <div id="logins" className="logins" popover="auto">
        <table aria-label="Test logins">
          <tbody>
            {PHONE_LOGINS.map((member) => (
              <tr key={member.id}>
                <th scope="row">{member.displayName}</th>
                <td>
                  <code>{member.username}</code>
                </td>
                <td className="muted">{zonesOf(member)}</td>
              </tr>
            ))}
          </tbody>
        </table>
        <p className="muted">
          Every password is <code>{TEST_PASSWORD}</code>
        </p>
      </div>
    </>
  );
}
