import { mdiAccountMultipleOutline } from '@mdi/js';
import ActivationAction from '../../components/ActivationAction.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import RecordTable from '../../components/RecordTable.jsx';
import RowAction from '../../components/RowAction.jsx';
import AccountDialog from './AccountDialog.jsx';
import { ROLE_TITLES } from './accountKinds.js';
import PasswordResetDialog from './PasswordResetDialog.jsx';

const ROLE_COLUMN = {
  title: 'Role',
  renderCell: user => ROLE_TITLES[user.role],
};

export default function AccountTable({ kind }) {
  const columns = [
    { title: 'Name', renderCell: account => <b>{account.displayName}</b> },
    { title: kind.loginIdLabel, renderCell: account => account.loginId },
  ];

  function renderActions(account) {
    return (
      <>
        <RowAction
          label="Edit"
          recordName={account.displayName}
          renderDialog={onClose => (
            <AccountDialog kind={kind} account={account} onClose={onClose} />
          )}
        />
        <RowAction
          label="Reset password"
          recordName={account.displayName}
          renderDialog={onClose => (
            <PasswordResetDialog
              collection={kind.collection}
              account={account}
              onClose={onClose}
            />
          )}
        />
        <ActivationAction
          collection={kind.collection}
          record={account}
          recordName={account.displayName}
          deactivationWarning={kind.deactivationWarning}
        />
      </>
    );
  }

  return (
    <RecordTable
      collection={kind.collection}
      label={kind.title}
      searchPlaceholder="Name or ID"
      columns={kind.hasRole ? [...columns, ROLE_COLUMN] : columns}
      renderActions={renderActions}
      emptyState={
        <EmptyState
          icon={mdiAccountMultipleOutline}
          title="No users yet"
          description="Add everyone who scans, so that each case shows who counted it."
        />
      }
    />
  );
}
