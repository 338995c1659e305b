import { formatCount } from '@tallybay/domain';
import { formatDate, formatDateTime } from '../utils/formatting.js';

/** A column of the count in `field`, which is null when it doesn't apply. */
export function createCountColumn(title, field) {
  return {
    title,
    isNumeric: true,
    renderCell: row => (row[field] === null ? '–' : formatCount(row[field])),
  };
}

/** A column of the ISO time in `field`, which is null until its event occurs. */
export function createTimeColumn(title, field) {
  return {
    title,
    isSingleLine: true,
    renderCell: row => (row[field] ? formatDateTime(row[field]) : 'Never'),
  };
}

export const SHIP_DATE_COLUMN = {
  title: 'Shipping date',
  isSingleLine: true,
  renderCell: row => formatDate(row.shipDate),
};

export const CUSTOMER_COLUMN = {
  title: 'Customer',
  renderCell: row => row.customerName,
};

export const STORE_COLUMNS = [
  { title: 'Code', width: 90, renderCell: row => row.storeCode },
  { title: 'Store', renderCell: row => row.storeName },
];
