import RowAction from '../../components/RowAction.jsx';
import CustomerDialog from './CustomerDialog.jsx';

export default function EditCustomerAction({ customer }) {
  return (
    <RowAction
      label="Edit"
      recordName={customer.name}
      renderDialog={onClose => (
        <CustomerDialog customer={customer} onClose={onClose} />
      )}
    />
  );
}
