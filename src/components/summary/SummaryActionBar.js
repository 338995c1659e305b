import {
  canCloseInspection,
  canDiscardInspection,
  canEditInspection,
} from '@tallybay/domain';
import BottomActionBar from '../BottomActionBar';
import PillButton from '../PillButton';

export default function SummaryActionBar({
  inspection,
  onOpenQuantityList,
  onClose,
  onDiscard,
  onDone,
}) {
  const isOpen = canEditInspection(inspection);
  return (
    <BottomActionBar>
      {!isOpen && (
        <PillButton label="Done" variant="outlined" onPress={onDone} />
      )}
      <PillButton
        label="Quantity list"
        variant={isOpen ? 'outlined' : 'primary'}
        onPress={onOpenQuantityList}
      />
      {canCloseInspection(inspection) && (
        <PillButton label="Close inspection" onPress={onClose} />
      )}
      {canDiscardInspection(inspection) && (
        <PillButton label="Discard" variant="danger" onPress={onDiscard} />
      )}
    </BottomActionBar>
  );
}
