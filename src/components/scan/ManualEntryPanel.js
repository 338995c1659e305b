import { formatQuantity } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import { surfaces } from '../../theme/surfaces';
import CompactText from '../CompactText';
import IconButton from '../IconButton';
import LabelKeypad from './LabelKeypad';
import ScanActionBar from './ScanActionBar';

// GS1 labels print spaces and brackets that their barcodes don't contain.
const PLACEHOLDER = 'Leave out spaces and ( )';

export default function ManualEntryPanel({
  text,
  onChange,
  onCancel,
  onSubmit,
}) {
  return (
    <>
      <View style={styles.field}>
        <CompactText variant="secondary">
          {text
            ? formatQuantity(text.length, 'character')
            : 'Type the characters under the barcode'}
        </CompactText>
        <View style={[surfaces.input, styles.display]}>
          <CompactText
            variant={text ? 'title' : 'body'}
            color={text ? palette.text : palette.slate}
            aria-live="polite"
            style={styles.text}
            testID="manual-entry-text"
          >
            {text || PLACEHOLDER}
          </CompactText>
          <IconButton
            icon="backspace-outline"
            label="Delete last character"
            color={palette.navy}
            disabled={text === ''}
            focusable={false}
            onLongPress={() => onChange('')}
            onPress={() => onChange(text.slice(0, -1))}
          />
        </View>
      </View>
      <LabelKeypad onCharacter={character => onChange(text + character)} />
      <ScanActionBar
        secondaryButton={{ label: 'Cancel', onPress: onCancel }}
        primaryButton={{
          label: 'Count case',
          disabled: text.trim() === '',
          onPress: onSubmit,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  display: { borderColor: palette.navy, gap: 0, paddingRight: 0 },
  text: { flex: 1, minWidth: 0 },
});
