import { formatMoney, formatQuantity } from '@tallybay/domain';
import { parseInput } from '../validation/validation.pipe.js';
import { invoicingSchema, paymentSchema } from './billing.schemas.js';
import { listUnpaidInvoices } from './invoices.repository.js';
import { issueInvoices, recordPayment } from './invoicing.js';

function formatInvoice(invoice) {
  const { number, orgCode, month, totalMinorUnits, dueDate, paymentDate } =
    invoice;
  const status = paymentDate ? `paid ${paymentDate}` : `due ${dueDate}`;
  return [
    number,
    orgCode,
    month,
    formatMoney(totalMinorUnits, invoice),
    status,
  ].join('\t');
}

function formatInvoiceList(invoices, noun) {
  return [
    ...invoices.map(formatInvoice),
    formatQuantity(invoices.length, noun),
  ].join('\n');
}

export const BILLING_COMMANDS = [
  {
    name: 'issue-invoices',
    parameterNames: ['month'],
    description: 'Issues the missing invoices of a past month (YYYY-MM).',
    async execute({ pool, config }, month) {
      parseInput(invoicingSchema, { month });
      const invoices = await issueInvoices(pool, config.billing, month);
      return formatInvoiceList(invoices, 'new invoice');
    },
  },
  {
    name: 'list-unpaid-invoices',
    parameterNames: [],
    description: 'Lists the unpaid invoices of all organizations.',
    async execute({ pool }) {
      return formatInvoiceList(
        await listUnpaidInvoices(pool),
        'unpaid invoice',
      );
    },
  },
  {
    name: 'record-payment',
    parameterNames: ['invoiceNumber', 'paymentDate'],
    description: 'Marks an invoice as paid on a date (YYYY-MM-DD).',
    async execute({ pool }, invoiceNumber, paymentDate) {
      parseInput(paymentSchema, { paymentDate });
      return formatInvoice(
        await recordPayment(pool, invoiceNumber, paymentDate),
      );
    },
  },
];
