import { FlatList, StyleSheet, View } from 'react-native';
import { useCompactFontScale } from '../../hooks/useCompactFontScale';
import { spacing } from '../../theme/spacing';
import EmptyState from '../EmptyState';
import StoreRow from '../storeTable/StoreRow';
import StoreTableHeader from '../storeTable/StoreTableHeader';
import { getCodeColumnWidth } from '../storeTable/storeTableLayout';
import CardSegment from './CardSegment';
import MissingLabelsPreview from './MissingLabelsPreview';
import StoreDifference from './StoreDifference';

/** `children` are above the table and scroll with it. */
export default function SummaryStoreList({ summary, children }) {
  const { storeRows, planDifference } = summary;
  const codeWidth = getCodeColumnWidth(storeRows, useCompactFontScale());
  const differingStoresById = new Map(
    planDifference?.stores.map(store => [store.id, store]),
  );

  function renderStoreRow({ item, index }) {
    const differingStore = differingStoresById.get(item.id);
    return (
      <CardSegment isLast={index === storeRows.length - 1}>
        <StoreRow storeRow={item} codeWidth={codeWidth}>
          {differingStore && <StoreDifference store={differingStore} />}
        </StoreRow>
        {item.missingLabels.length > 0 && (
          <MissingLabelsPreview labels={item.missingLabels} />
        )}
      </CardSegment>
    );
  }

  return (
    <FlatList
      data={storeRows}
      renderItem={renderStoreRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {storeRows.length > 0 && (
            <CardSegment isFirst>
              <StoreTableHeader codeWidth={codeWidth} />
            </CardSegment>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="package-variant"
          title="No cases counted"
          message="Go back and scan a case, or discard this inspection."
        />
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="always"
      testID="summary-store-list"
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.md },
});
