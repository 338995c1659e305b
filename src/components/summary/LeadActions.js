import { canDeleteInspection, canReopenInspection } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import Notice from '../Notice';
import PillButton from '../PillButton';

export default function LeadActions({
  inspection,
  user,
  isSending,
  onReopen,
  onDelete,
}) {
  const buttons = [
    canReopenInspection(inspection, user) && {
      label: 'Reopen',
      icon: 'lock-open-variant-outline',
      onPress: onReopen,
    },
    canDeleteInspection(inspection, user) && {
      label: 'Delete',
      icon: 'trash-can-outline',
      onPress: onDelete,
    },
  ].filter(Boolean);

  if (buttons.length === 0) {
    return null;
  }
  return (
    <>
      {isSending && (
        <Notice
          tone="blue"
          icon="cloud-upload-outline"
          message="This inspection is being sent"
        />
      )}
      <View style={styles.buttons}>
        {buttons.map(buttonProps => (
          <PillButton
            key={buttonProps.label}
            variant="outlined"
            disabled={isSending}
            style={styles.button}
            {...buttonProps}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
