import LoadingState from './components/LoadingState.jsx';
import AppLayout from './layout/AppLayout.jsx';
import PublicLayout from './layout/PublicLayout.jsx';
import RootLayout from './layout/RootLayout.jsx';
import CrashPage from './pages/CrashPage.jsx';

function createPageRoute(path, importPage) {
  return {
    path,
    lazy: async () => ({ Component: (await importPage()).default }),
    ErrorBoundary: CrashPage,
  };
}

const publicRoutes = [
  createPageRoute('login', () => import('./pages/account/LoginPage.jsx')),
  createPageRoute(
    'register',
    () => import('./pages/account/RegistrationPage.jsx'),
  ),
  createPageRoute('recover', () => import('./pages/account/RecoveryPage.jsx')),
];

const adminRoutes = [
  createPageRoute('*', () => import('./pages/NotFoundPage.jsx')),
];

export const routes = [
  {
    Component: RootLayout,
    HydrateFallback: LoadingState,
    ErrorBoundary: CrashPage,
    children: [
      { Component: PublicLayout, children: publicRoutes },
      { Component: AppLayout, children: adminRoutes },
    ],
  },
];
