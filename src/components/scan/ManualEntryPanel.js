import { formatQuantity } from '@tallybay/domain';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import { surfaces } from '../../theme/surfaces';
import BottomActionBar from '../BottomActionBar';
import CompactText from '../CompactText';
import IconButton from '../IconButton';
import PillButton from '../PillButton';
import LabelKeypad from './LabelKeypad';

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
        {text !== '' && (
          <CompactText
            variant="secondary"
            accessibilityLabel={formatQuantity(text.length, 'character')}
          >
            {text.length} typed
          </CompactText>
        )}
        <IconButton
          icon="backspace-outline"
          label="Delete last character"
          color={palette.navy}
          disabled={text === ''}
          onLongPress={() => onChange('')}
          onPress={() => onChange(text.slice(0, -1))}
        />
      </View>
      <LabelKeypad onCharacter={character => onChange(text + character)} />
      <BottomActionBar>
        <PillButton label="Cancel" variant="outlined" onPress={onCancel} />
        <PillButton
          label="Count case"
          disabled={text.trim() === ''}
          onPress={onSubmit}
        />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  display: {
    borderColor: palette.navy,
    gap: spacing.xs,
    marginHorizontal: 6,
    marginTop: spacing.sm,
    paddingRight: 0,
  },
  text: { flex: 1, minWidth: 0 },
});
