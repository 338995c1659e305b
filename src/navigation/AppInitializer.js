import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import FailurePage from '../components/FailurePage';
import LaunchPage from '../components/LaunchPage';
import { initializeApp, selectStartup, watchNetworkStatus } from '../store';

/** Renders `children` once the database is migrated and the login is restored. */
export default function AppInitializer({ children }) {
  const dispatch = useDispatch();
  const { status, failure } = useSelector(selectStartup);

  useEffect(() => {
    dispatch(initializeApp());
    return dispatch(watchNetworkStatus());
  }, [dispatch]);

  if (status === 'failed') {
    return (
      <FailurePage
        title="Tallybay couldn’t start"
        message={failure.message}
        detail={failure.detail}
        onRetry={() => dispatch(initializeApp())}
      />
    );
  }
  return status === 'ready' ? children : <LaunchPage />;
}
