import { Stack, Text } from '@mantine/core';
import { mdiTallyMark5 } from '@mdi/js';
import { Navigate, Outlet, useLocation, useOutletContext } from 'react-router';
import Icon from '../components/Icon.jsx';
import classes from './PublicLayout.module.css';

export default function PublicLayout() {
  const session = useOutletContext();
  const location = useLocation();

  if (session.admin) {
    return <Navigate to={location.state?.returnPath ?? '/'} replace />;
  }

  return (
    <div className={classes.layout}>
      <header className={classes.brand}>
        <Icon path={mdiTallyMark5} size={88} />
        <Text fz={40} fw={800} lh={1.2}>
          Tallybay
        </Text>
        <Text size="lg">Every case, every store</Text>
      </header>
      <main className={classes.content}>
        <Stack w="100%" maw={420}>
          <Outlet context={session} />
        </Stack>
      </main>
    </div>
  );
}
