import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import KeypadKey from './KeypadKey';

// All of printable ASCII except lower case, because labels compare
// case-insensitively. Six columns are 48 points wide on a 320-point screen.
const PAGES = [
  { title: '123', name: 'Digits', rows: ['123', '456', '789', '0'] },
  {
    title: 'ABC',
    name: 'Letters',
    rows: ['ABCDEF', 'GHIJKL', 'MNOPQR', 'STUVWX', 'YZ-/'],
  },
  {
    title: '#+=',
    name: 'Symbols',
    rows: ['.,:;_ ', '+*=#$%', '()[]{}', '<>&@!?', '\'"`^~', '\\|'],
  },
];

/** A paired scanner hides the system keyboard, so manual entry has its own. */
export default function LabelKeypad({ onCharacter }) {
  const [page, setPage] = useState(PAGES[0]);
  const [leftPageKey, rightPageKey] = PAGES.filter(other => other !== page).map(
    other => (
      <KeypadKey
        title={other.title}
        accessibilityLabel={other.name}
        isControl
        onPress={() => setPage(other)}
      />
    ),
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.keypad}
      keyboardShouldPersistTaps="always"
      testID="label-keypad"
    >
      {page.rows.map(row => (
        <View key={row} style={styles.row}>
          {row === page.rows.at(-1) && leftPageKey}
          {[...row].map(character => (
            <KeypadKey
              key={character}
              title={character === ' ' ? 'Space' : character}
              onPress={() => onCharacter(character)}
            />
          ))}
          {row === page.rows.at(-1) && rightPageKey}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'flex-end',
    padding: 6,
  },
  row: { flexDirection: 'row', flexGrow: 1, gap: spacing.xs, maxHeight: 96 },
});
