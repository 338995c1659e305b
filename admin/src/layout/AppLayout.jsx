import { AppShell, Burger, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiTallyMark5 } from '@mdi/js';
import {
  Link,
  Navigate,
  Outlet,
  useLocation,
  useOutletContext,
} from 'react-router';
import Icon from '../components/Icon.jsx';
import AccountMenu from './AccountMenu.jsx';
import classes from './AppLayout.module.css';
import SetupLink from './SetupLink.jsx';
import Sidebar from './Sidebar.jsx';

export default function AppLayout() {
  const session = useOutletContext();
  const location = useLocation();
  const [isSidebarOpen, sidebar] = useDisclosure();

  if (!session.admin) {
    const returnPath = location.pathname + location.search;
    return <Navigate to="/login" replace state={{ returnPath }} />;
  }

  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{
        width: 240,
        breakpoint: 'sm',
        collapsed: { mobile: !isSidebarOpen },
      }}
      padding={{ base: 16, sm: 24 }}
    >
      <AppShell.Header className={classes.header} withBorder={false}>
        <a href="#content" className={classes.skipLink}>
          Skip to content
        </a>
        <Group gap="xs" wrap="nowrap">
          <Burger
            aria-label="Menu"
            aria-expanded={isSidebarOpen}
            color="white"
            size="sm"
            hiddenFrom="sm"
            opened={isSidebarOpen}
            onClick={sidebar.toggle}
          />
          <Link to="/" className={classes.logo}>
            <Icon path={mdiTallyMark5} size={26} />
            Tallybay
          </Link>
        </Group>
        <AccountMenu session={session} />
      </AppShell.Header>
      <AppShell.Navbar
        aria-label="Main"
        className={classes.sidebar}
        visibleFrom={isSidebarOpen ? undefined : 'sm'}
      >
        <SetupLink onClick={sidebar.close} />
        <Sidebar onNavigate={sidebar.close} />
      </AppShell.Navbar>
      <AppShell.Main id="content">
        <Stack maw={1400} mx="auto">
          <Outlet context={session} />
        </Stack>
      </AppShell.Main>
    </AppShell>
  );
}
