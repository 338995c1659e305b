import Dialog from './Dialog.jsx';
import DocumentPreview from './DocumentPreview.jsx';

export default function DocumentDialog({ title, onClose, ...previewProps }) {
  return (
    <Dialog title={title} size={850} onClose={onClose}>
      <DocumentPreview title={title} {...previewProps} />
    </Dialog>
  );
}
