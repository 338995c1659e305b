import { StyleSheet } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { palette } from '../../theme/palette';
import CompactText from '../CompactText';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** The swipe only reveals Delete, so a glove that slips changes no count. */
export default function SwipeToDelete({ onDelete, children }) {
  function renderDeleteButton() {
    return (
      <Touchable onPress={onDelete} style={styles.button}>
        <Icon name="trash-can-outline" color={palette.inverseText} />
        <CompactText variant="secondaryBold" color={palette.inverseText}>
          Delete
        </CompactText>
      </Touchable>
    );
  }

  return (
    <Swipeable overshootRight={false} renderRightActions={renderDeleteButton}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: palette.danger,
    justifyContent: 'center',
    width: 84,
  },
});
