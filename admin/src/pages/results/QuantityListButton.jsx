import { mdiPrinterOutline } from '@mdi/js';
import DialogButton from '../../components/DialogButton.jsx';
import QuantityListDialog from './QuantityListDialog.jsx';

/** `collection` is `inspections` or `shipments`. */
export default function QuantityListButton({ collection, id }) {
  return (
    <DialogButton
      icon={mdiPrinterOutline}
      renderDialog={onClose => (
        <QuantityListDialog collection={collection} id={id} onClose={onClose} />
      )}
    >
      Quantity list
    </DialogButton>
  );
}
