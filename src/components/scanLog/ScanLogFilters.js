import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/spacing';
import Dropdown from '../Dropdown';
import { SCAN_STATUS_TITLES } from './scanLogTexts';

// Represents a null filter, because Dropdown treats null as no selection.
const ALL_VALUE = 'all';

const STATUS_ITEMS = [
  { label: 'All results', value: ALL_VALUE },
  ...Object.entries(SCAN_STATUS_TITLES).map(([value, label]) => ({
    label,
    value,
  })),
];

/** `filters` is `{ storeId, status }`; null matches every scan. */
export default function ScanLogFilters({
  filters,
  storeRows,
  onChange,
  onOpenChange,
}) {
  const storeItems = useMemo(
    () => [
      { label: 'All stores', value: ALL_VALUE },
      ...storeRows.map(({ id, code, name }) => ({
        label: `${code} ${name}`,
        value: id,
      })),
    ],
    [storeRows],
  );

  function getDropdownProps(filterName) {
    return {
      value: filters[filterName] ?? ALL_VALUE,
      onChange: value =>
        onChange({
          ...filters,
          [filterName]: value === ALL_VALUE ? null : value,
        }),
      onOpenChange,
      style: styles.dropdown,
    };
  }

  return (
    <View style={styles.filters}>
      <Dropdown
        label="Filter by store"
        items={storeItems}
        isSearchable
        {...getDropdownProps('storeId')}
      />
      <Dropdown
        label="Filter by result"
        items={STATUS_ITEMS}
        {...getDropdownProps('status')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: spacing.sm },
  dropdown: { flex: 1 },
});
