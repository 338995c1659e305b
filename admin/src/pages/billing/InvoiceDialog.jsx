import { renderToStaticMarkup } from 'react-dom/server';
import Dialog from '../../components/Dialog.jsx';
import DocumentPreview from '../../components/DocumentPreview.jsx';
import InvoiceDocument from './InvoiceDocument.jsx';

export default function InvoiceDialog({ invoice, onClose }) {
  const title = `Invoice ${invoice.number}`;
  const markup = renderToStaticMarkup(<InvoiceDocument invoice={invoice} />);

  return (
    <Dialog title={title} size={850} onClose={onClose}>
      <DocumentPreview title={title} html={`<!doctype html>${markup}`} />
    </Dialog>
  );
}
