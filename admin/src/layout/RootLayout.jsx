import { Outlet, ScrollRestoration } from 'react-router';
import { useGetSessionQuery } from '../api/sessionApi.js';
import QueryResult from '../components/QueryResult.jsx';

/** Loads the session, which every page reads with useOutletContext. */
export default function RootLayout() {
  const sessionQuery = useGetSessionQuery();

  return (
    <>
      <QueryResult query={sessionQuery}>
        {session => <Outlet context={session} />}
      </QueryResult>
      <ScrollRestoration />
    </>
  );
}
