import { useGetSessionQuery } from '../../api/sessionApi.js';
import PageHeader from '../../components/PageHeader.jsx';
import RecoveryCodePanel from './RecoveryCodePanel.jsx';

/** The last step of registration and recovery, which have set the session cookie. */
export default function RecoveryCodeStep({ title, account }) {
  const { refetch: refetchSession } = useGetSessionQuery();

  return (
    <>
      <PageHeader title={title} />
      <RecoveryCodePanel account={account} onContinue={refetchSession} />
    </>
  );
}
