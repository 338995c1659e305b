import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCompactFontScale } from '../../hooks/useCompactFontScale';
import { CARD_PADDING, radii, spacing } from '../../theme/spacing';
import { describePlanDifference } from '../../utils/describeCases';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import Notice from '../Notice';
import StoreRow from '../storeTable/StoreRow';
import StoreTableHeader from '../storeTable/StoreTableHeader';
import { getCodeColumnWidth } from '../storeTable/storeTableLayout';
import CardSegment from './CardSegment';
import StoreDifference from './StoreDifference';

/** Each missing label is a list item, because one store can have thousands. */
export default function PlanDifferenceList({ planDifference }) {
  const insets = useSafeAreaInsets();
  const fontScale = useCompactFontScale();

  // A master sync in progress can replace or withdraw the plan.
  if (!planDifference?.hasDifference) {
    return <EmptyState icon="check" tone="green" message="No differences." />;
  }

  const { stores } = planDifference;
  const codeWidth = getCodeColumnWidth(stores, fontScale);
  const sections = stores.map(store => ({
    key: store.id,
    store,
    data: store.missingLabels,
  }));

  return (
    <SectionList
      sections={sections}
      keyExtractor={label => label}
      ListHeaderComponent={
        <View style={styles.header}>
          <Notice message={describePlanDifference(planDifference)} />
          <CardSegment isFirst>
            <StoreTableHeader codeWidth={codeWidth} />
          </CardSegment>
        </View>
      }
      renderSectionHeader={({ section }) => (
        <CardSegment>
          <StoreRow storeRow={section.store} codeWidth={codeWidth}>
            <StoreDifference store={section.store} />
          </StoreRow>
        </CardSegment>
      )}
      renderItem={({ item }) => (
        <CardSegment>
          <AppText style={styles.label}>{item}</AppText>
        </CardSegment>
      )}
      ListFooterComponent={
        <CardSegment isLast>
          <View style={styles.footer} />
        </CardSegment>
      }
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
      keyboardShouldPersistTaps="always"
      stickySectionHeadersEnabled={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md },
  label: { paddingHorizontal: CARD_PADDING, paddingBottom: spacing.sm },
  footer: { height: radii.card },
});
