import DialogButton from './DialogButton.jsx';

/** A compact DialogButton whose accessible name includes `recordName`. */
export default function RowAction({ label, recordName, ...buttonProps }) {
  return (
    <DialogButton
      variant="subtle"
      size="compact-sm"
      color="blue"
      aria-label={`${label} ${recordName}`}
      {...buttonProps}
    >
      {label}
    </DialogButton>
  );
}
