import { formatCount, formatMoney } from '@tallybay/domain';
import { formatDate } from '../../utils/formatting.js';
import { formatMonth, getPaymentStatus } from './invoiceDisplay.js';

/** A complete HTML document, which InvoiceDialog renders to a string. */
export default function InvoiceDocument({ invoice }) {
  const { number, issuer, billingDetails, terminalNames } = invoice;
  const total = formatMoney(invoice.totalMinorUnits, invoice);

  return (
    <html lang="en">
      <head>
        <title>{`Invoice ${number}`}</title>
        <style>{styleSheet}</style>
      </head>
      <body>
        <header>
          <h1>Invoice</h1>
          <dl>
            <dt>Number</dt>
            <dd>{number}</dd>
            <dt>Issued</dt>
            <dd>{formatDate(invoice.issueDate)}</dd>
            <dt>Due</dt>
            <dd>{formatDate(invoice.dueDate)}</dd>
            <dt>Status</dt>
            <dd>{getPaymentStatus(invoice).title}</dd>
          </dl>
        </header>
        <div className="parties">
          <section>
            <h2>Bill to</h2>
            <p>
              <b>{billingDetails.companyName}</b>
            </p>
            <p>{billingDetails.contact}</p>
            <p>{billingDetails.address}</p>
            {billingDetails.taxId && <p>Tax ID {billingDetails.taxId}</p>}
          </section>
          <section>
            <h2>From</h2>
            <p>{issuer}</p>
          </section>
        </div>
        <table>
          <thead>
            <tr>
              <th>Description</th>
              <th>Terminals</th>
              <th>Price</th>
              <th>Amount</th>
            </tr>
          </thead>
          <tbody>
            <tr>
              <td>
                <b>Tallybay, {formatMonth(invoice.month)}</b>
                <p className="note">
                  Terminals that sent results: {terminalNames.join(', ')}
                </p>
              </td>
              <td>{formatCount(terminalNames.length)}</td>
              <td>{formatMoney(invoice.priceMinorUnits, invoice)}</td>
              <td>{total}</td>
            </tr>
            <tr className="total">
              <td colSpan={3}>Total ({invoice.currency})</td>
              <td>{total}</td>
            </tr>
          </tbody>
        </table>
        <section>
          <h2>Payment by bank transfer</h2>
          <p>{invoice.bankDetails}</p>
          <p>
            Payment reference: <b>{number}</b>
          </p>
        </section>
      </body>
    </html>
  );
}

// The page size is left to the print dialog, so that A4 and Letter both fit.
const styleSheet = `
@page { margin: 20mm; }
@media screen { body { padding: 20mm; } }
* { margin: 0; }
body { font: 10.5pt/1.5 Mulish, Helvetica, Arial, sans-serif; background: white; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; padding-bottom: 12pt; border-bottom: 1.5pt solid; }
h1 { font-size: 24pt; line-height: 1.1; }
h2, dt, th, .note { color: dimgray; font-size: 9.5pt; font-weight: normal; }
dl { display: grid; grid-template-columns: auto auto; column-gap: 18pt; align-items: baseline; }
dd { font-weight: bold; text-align: right; }
p { white-space: pre-line; }
section { margin: 18pt 0; break-inside: avoid; }
.parties { display: grid; grid-template-columns: 1fr 1fr; gap: 18pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 6pt 0; border-bottom: 0.75pt solid; text-align: left; vertical-align: top; }
th + th, td + td { padding-left: 24pt; text-align: right; white-space: nowrap; }
.total td { border: 0; font-size: 13pt; font-weight: bold; }
`;
