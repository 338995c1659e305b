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
  createPageRoute('/', () => import('./pages/setup/HomePage.jsx')),
  createPageRoute('setup', () => import('./pages/setup/SetupPage.jsx')),
  createPageRoute('account', () => import('./pages/account/AccountPage.jsx')),
  createPageRoute(
    'shipments',
    () => import('./pages/shipments/ShipmentsPage.jsx'),
  ),
  createPageRoute(
    'shipments/:shipmentId',
    () => import('./pages/shipments/ShipmentPage.jsx'),
  ),
  createPageRoute(
    'inspections',
    () => import('./pages/inspections/InspectionsPage.jsx'),
  ),
  createPageRoute(
    'inspections/:inspectionId',
    () => import('./pages/inspections/InspectionPage.jsx'),
  ),
  createPageRoute('cases', () => import('./pages/cases/FindCasePage.jsx')),
  createPageRoute('reports', () => import('./pages/reports/ReportsPage.jsx')),
  createPageRoute(
    'customers',
    () => import('./pages/customers/CustomersPage.jsx'),
  ),
  createPageRoute(
    'customers/:customerId',
    () => import('./pages/customers/CustomerPage.jsx'),
  ),
  createPageRoute(
    'customers/:customerId/test-barcodes',
    () => import('./pages/testBarcodes/TestBarcodesPage.jsx'),
  ),
  createPageRoute(
    'label-formats',
    () => import('./pages/labelFormats/LabelFormatsPage.jsx'),
  ),
  createPageRoute(
    'label-formats/:recordId',
    () => import('./pages/labelFormats/LabelFormatPage.jsx'),
  ),
  createPageRoute(
    'document-settings',
    () => import('./pages/documentSettings/DocumentSettingsPage.jsx'),
  ),
  createPageRoute(
    'document-settings/:recordId',
    () => import('./pages/documentSettings/DocumentSettingPage.jsx'),
  ),
  createPageRoute(
    'terminals',
    () => import('./pages/terminals/TerminalsPage.jsx'),
  ),
  createPageRoute('users/admins?', () => import('./pages/users/UsersPage.jsx')),
  createPageRoute(
    'shipping-plans',
    () => import('./pages/shippingPlans/ShippingPlansPage.jsx'),
  ),
  createPageRoute(
    'shipping-plans/:planId',
    () => import('./pages/shippingPlans/ShippingPlanPage.jsx'),
  ),
  createPageRoute('billing', () => import('./pages/billing/BillingPage.jsx')),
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
