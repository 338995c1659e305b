export const ROLE_TITLES = { operator: 'Operator', lead: 'Lead' };

export const USER_ACCOUNTS = {
  collection: 'users',
  path: '/users',
  title: 'Phone users',
  noun: 'user',
  loginIdLabel: 'User ID',
  hasRole: true,
  deactivationWarning:
    'They can no longer log in online, sync or send results.',
};

export const ADMIN_ACCOUNTS = {
  collection: 'admins',
  path: '/users/admins',
  title: 'Admins',
  noun: 'admin',
  loginIdLabel: 'Admin ID',
  hasRole: false,
  deactivationWarning:
    'They are logged out of this site and can’t log in again.',
};
