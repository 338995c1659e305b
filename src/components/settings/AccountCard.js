import Card from '../Card';
import DescriptionList from '../DescriptionList';

const ROLE_TITLES = { operator: 'Operator', lead: 'Site lead' };

export default function AccountCard({ user, terminal }) {
  return (
    <Card>
      <DescriptionList
        items={[
          { label: 'User', value: user.displayName },
          { label: 'Terminal', value: terminal.name },
          { label: 'User ID', value: user.loginId },
          { label: 'Terminal code', value: terminal.code },
          { label: 'Role', value: ROLE_TITLES[user.role] },
          { label: 'Organization', value: terminal.orgName },
        ]}
      />
    </Card>
  );
}
