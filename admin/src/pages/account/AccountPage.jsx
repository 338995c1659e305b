import { Text } from '@mantine/core';
import { useOutletContext } from 'react-router';
import DescriptionList from '../../components/DescriptionList.jsx';
import DialogButton from '../../components/DialogButton.jsx';
import PageHeader from '../../components/PageHeader.jsx';
import SectionCard from '../../components/SectionCard.jsx';
import PasswordResetDialog from '../users/PasswordResetDialog.jsx';
import RecoveryCodeDialog from './RecoveryCodeDialog.jsx';

export default function AccountPage() {
  const session = useOutletContext();
  const { organization, admin } = session;

  return (
    <>
      <PageHeader title="Your account" />
      <SectionCard
        title="Login"
        actions={
          <DialogButton
            variant="outline"
            renderDialog={onClose => (
              <PasswordResetDialog
                collection="admins"
                account={admin}
                onClose={onClose}
              />
            )}
          >
            Change password
          </DialogButton>
        }
      >
        <DescriptionList
          items={[
            { label: 'Organization', value: organization.name },
            { label: 'Organization code', value: organization.code },
            { label: 'Your name', value: admin.displayName },
            { label: 'Admin ID', value: admin.loginId },
          ]}
        />
      </SectionCard>
      <SectionCard
        title="Recovery"
        actions={
          <DialogButton
            variant="outline"
            renderDialog={onClose => (
              <RecoveryCodeDialog session={session} onClose={onClose} />
            )}
          >
            New recovery code
          </DialogButton>
        }
      >
        <Text c="dimmed" maw={640}>
          A recovery code lets you in when you have forgotten your password.
          Create one if you have lost yours, or if another admin added your
          account or reset your password.
        </Text>
      </SectionCard>
    </>
  );
}
