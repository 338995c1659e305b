import { MAX_REASON_LENGTH } from '@tallybay/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import { describePlanDifference } from '../../utils/describeCases';
import ConfirmationDialog from '../ConfirmationDialog';
import TextField from '../TextField';
import ReasonChoice from './ReasonChoice';

const OTHER_CHOICE = 'Other reason';
const CHOICES = [
  'Counted on another terminal',
  'Out of stock',
  'Ships later',
  'Order changed',
  OTHER_CHOICE,
];

export default function DifferenceReasonDialog({
  planDifference,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  const [choice, setChoice] = useState('');
  const [otherReason, setOtherReason] = useState('');
  const reason = choice === OTHER_CHOICE ? otherReason.trim() : choice;

  return (
    <ConfirmationDialog
      title="Close with a difference?"
      message={`${describePlanDifference(planDifference)}. Choose the reason.`}
      confirmLabel="Close inspection"
      errorMessage={errorMessage}
      isConfirmDisabled={reason === ''}
      onConfirm={() => onConfirm(reason)}
      onCancel={onCancel}
    >
      <View accessibilityRole="radiogroup" style={styles.choices}>
        {CHOICES.map(label => (
          <ReasonChoice
            key={label}
            label={label}
            isSelected={label === choice}
            onSelect={() => setChoice(label)}
          />
        ))}
      </View>
      {choice === OTHER_CHOICE && (
        <TextField
          label="Reason"
          value={otherReason}
          onChangeText={setOtherReason}
          autoFocus
          maxLength={MAX_REASON_LENGTH}
          returnKeyType="done"
        />
      )}
    </ConfirmationDialog>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.xs },
});
