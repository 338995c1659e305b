import { MAX_MEMO_LENGTH } from '@tallybay/domain';
import DateField from './DateField';
import TextField from './TextField';

const MEMO_LIMIT_HINT = `The limit is ${MAX_MEMO_LENGTH} characters.`;

export default function InspectionDetailsFields({
  details,
  memoLabel,
  onChange,
  DatePicker,
}) {
  return (
    <>
      <DateField
        label="Shipping date"
        value={details.shipDate}
        onChange={shipDate => onChange({ ...details, shipDate })}
        DatePicker={DatePicker}
      />
      <TextField
        label={memoLabel}
        placeholder="Truck, route or handling notes"
        hint={details.memo.length >= MAX_MEMO_LENGTH ? MEMO_LIMIT_HINT : null}
        value={details.memo}
        onChangeText={memo => onChange({ ...details, memo })}
        maxLength={MAX_MEMO_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </>
  );
}
