import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../theme/palette';
import { spacing, TOUCH_TARGET_SIZE } from '../theme/spacing';
import { surfaces } from '../theme/surfaces';
import { FONT_SCALE_LIMIT, textVariants } from '../theme/typography';
import AppText from './AppText';
import DropdownOption from './DropdownOption';
import Icon from './Icon';

function renderArrow() {
  return <Icon name="chevron-down" size={22} />;
}

// The library's close button has no accessibility label, so it shows text.
function renderCloseLabel() {
  return (
    <AppText variant="bodyBold" color={palette.inverseText}>
      Cancel
    </AppText>
  );
}

/** Opens a full-screen list, which has room for gloves and for the keyboard. */
export default function Dropdown({
  label,
  items,
  value,
  placeholder,
  isInvalid = false,
  isSearchable = false,
  onChange,
  onOpenChange,
  style,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  const selectedItem = items.find(item => item.value === value);

  function handleOpenChange(shouldOpen) {
    setIsOpen(shouldOpen);
    onOpenChange?.(shouldOpen);
  }

  return (
    <DropDownPicker
      items={items}
      value={value}
      open={isOpen}
      setOpen={handleOpenChange}
      onOpen={Keyboard.dismiss}
      onSelectItem={item => onChange(item.value)}
      listMode="MODAL"
      dropDownDirection="BOTTOM"
      modalAnimationType="slide"
      modalTitle={label}
      placeholder={placeholder}
      searchable={isSearchable}
      searchPlaceholder="Search"
      searchPlaceholderTextColor={palette.slate}
      searchWithRegionalAccents
      translation={{ NOTHING_TO_SHOW: 'No matches. Check the spelling.' }}
      props={{
        accessibilityRole: 'combobox',
        accessibilityLabel: label,
        'aria-valuetext': selectedItem?.label ?? placeholder,
        activeOpacity: surfaces.pressed.opacity,
        focusable: false,
      }}
      labelProps={{ maxFontSizeMultiplier: FONT_SCALE_LIMIT, numberOfLines: 2 }}
      searchTextInputProps={{
        accessibilityLabel: 'Search',
        autoCapitalize: 'none',
        autoCorrect: false,
        maxFontSizeMultiplier: FONT_SCALE_LIMIT,
      }}
      flatListProps={{
        contentContainerStyle: { paddingBottom: insets.bottom },
        keyboardDismissMode: 'on-drag',
        keyboardShouldPersistTaps: 'handled',
        style: styles.list,
      }}
      renderListItem={DropdownOption}
      ArrowDownIconComponent={renderArrow}
      ArrowUpIconComponent={renderArrow}
      CloseIconComponent={renderCloseLabel}
      style={[surfaces.input, isInvalid && surfaces.invalidInput]}
      containerStyle={[styles.container, style]}
      arrowIconContainerStyle={styles.arrow}
      labelStyle={textVariants.body}
      placeholderStyle={[textVariants.body, styles.placeholder]}
      // The library's SafeAreaView applies the insets on iOS only.
      modalContentContainerStyle={[styles.modal, { paddingTop: insets.top }]}
      modalTitleStyle={[textVariants.title, styles.title]}
      searchContainerStyle={styles.header}
      searchTextInputStyle={[surfaces.input, textVariants.body, styles.search]}
      closeIconContainerStyle={styles.closeButton}
      listMessageTextStyle={[textVariants.body, styles.emptyMessage]}
    />
  );
}

const styles = StyleSheet.create({
  container: { width: 'auto' },
  arrow: { marginLeft: 0 },
  placeholder: { color: palette.slate },
  modal: { backgroundColor: palette.navy, flex: 1 },
  header: { borderBottomWidth: 0, padding: spacing.sm },
  title: { color: palette.inverseText, marginLeft: spacing.sm },
  search: { marginLeft: spacing.sm, minHeight: TOUCH_TARGET_SIZE, minWidth: 0 },
  closeButton: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
  },
  list: { backgroundColor: palette.card, flex: 1 },
  emptyMessage: { color: palette.secondaryText, padding: spacing.xl },
});
