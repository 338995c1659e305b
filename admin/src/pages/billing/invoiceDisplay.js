import { formatLocalDate } from '@tallybay/domain';
import dayjs from 'dayjs';
import { formatDate } from '../../utils/formatting.js';

/** Formats `YYYY-MM` as `January 2027`. */
export function formatMonth(month) {
  return dayjs(month).format('MMMM YYYY');
}

export function getPaymentStatus({ paymentDate, dueDate }) {
  if (paymentDate) {
    return { title: `Paid ${formatDate(paymentDate)}`, color: 'green' };
  }
  return dueDate < formatLocalDate(new Date())
    ? { title: 'Overdue', color: 'red' }
    : { title: 'Unpaid', color: 'orange' };
}
