import { renderToStaticMarkup } from 'react-dom/server';
import DocumentDialog from '../../components/DocumentDialog.jsx';
import InvoiceDocument from './InvoiceDocument.jsx';

export default function InvoiceDialog({ invoice, onClose }) {
  const markup = renderToStaticMarkup(<InvoiceDocument invoice={invoice} />);

  return (
    <DocumentDialog
      title={`Invoice ${invoice.number}`}
      html={`<!doctype html>${markup}`}
      onClose={onClose}
    />
  );
}
