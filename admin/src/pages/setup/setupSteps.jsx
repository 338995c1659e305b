import CustomerDialog from '../customers/CustomerDialog.jsx';
import StoreImportDialog from '../imports/StoreImportDialog.jsx';
import TerminalDialog from '../terminals/TerminalDialog.jsx';
import AccountDialog from '../users/AccountDialog.jsx';
import { USER_ACCOUNTS } from '../users/accountKinds.js';

// A step's action either opens `renderDialog(onClose, customer)` or leads to `path`.
export const SETUP_STEPS = {
  hasCustomer: {
    title: 'Add a customer',
    description: 'A retailer whose stores you ship to.',
    actionLabel: 'Add customer',
    renderDialog: onClose => <CustomerDialog onClose={onClose} />,
  },
  hasStore: {
    title: 'Import its stores',
    description: 'From an Excel or CSV file with each store’s code and name.',
    actionLabel: 'Import stores',
    needsCustomer: true,
    renderDialog: (onClose, customer) => (
      <StoreImportDialog customer={customer} onClose={onClose} />
    ),
  },
  hasLabelFormat: {
    title: 'Describe its label',
    description:
      'Scan or paste one label, and select the store code and the case number. No store code in the barcode? Import a shipping plan instead.',
    actionLabel: 'Add label format',
    needsCustomer: true,
    path: '/label-formats/new',
  },
  hasTerminal: {
    title: 'Add a terminal',
    description: 'One for each phone that will scan.',
    actionLabel: 'Add terminal',
    renderDialog: onClose => <TerminalDialog onClose={onClose} />,
  },
  hasUser: {
    title: 'Add a user',
    description:
      'Someone who scans. Your admin account works only on this site.',
    actionLabel: 'Add user',
    renderDialog: onClose => (
      <AccountDialog kind={USER_ACCOUNTS} onClose={onClose} />
    ),
  },
  hasInspection: {
    title: 'Count a case and send it',
    description: 'In the Tallybay app on the phone.',
  },
};
