import { organization, terminals, users } from '../../seedData.mjs';

export default function TestLogins() {
  return (
    <section>
      <h2>1. Log in, then sync masters</h2>
      <div className="row">
        <span>Organization code</span>
        <code>{organization.code}</code>
      </div>
      <div className="row">
        <span>Terminal code (one per browser)</span>
        <code>{terminals[0].code}</code> to <code>{terminals.at(-1).code}</code>
      </div>
      {users.map(user => (
        <div key={user.loginId} className="row">
          <span>User ID and password ({user.role})</span>
          <code>{user.loginId}</code>
          <code>{user.password}</code>
        </div>
      ))}
    </section>
  );
}
