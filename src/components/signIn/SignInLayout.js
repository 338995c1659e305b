import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette } from '../../theme/palette';
import { radii, spacing } from '../../theme/spacing';
import AppText from '../AppText';
import KeyboardAvoidingLayout from '../KeyboardAvoidingLayout';
import Logo from '../Logo';
import ScreenLayout from '../ScreenLayout';
import StatusBarBackground from '../StatusBarBackground';

// In a shorter window the brand takes one row, to leave room for the form.
const FULL_BRAND_MIN_WINDOW_HEIGHT = 720;

export default function SignInLayout({ children }) {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < FULL_BRAND_MIN_WINDOW_HEIGHT;
  return (
    <ScreenLayout>
      <KeyboardAvoidingLayout>
        <StatusBarBackground />
        <ScrollView
          bounces={false}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.brand, isCompact && styles.compactBrand]}>
            <Logo size={isCompact ? 44 : 72} />
            <AppText variant="display" color={palette.inverseText}>
              Tallybay
            </AppText>
            {!isCompact && (
              <AppText color={palette.inverseText}>
                Every case, every store
              </AppText>
            )}
          </View>
          <View
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom + spacing.xl },
            ]}
          >
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingLayout>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: palette.navy, flexGrow: 1 },
  brand: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.md,
  },
  compactBrand: { flexDirection: 'row', gap: spacing.sm },
  sheet: {
    backgroundColor: palette.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    gap: spacing.md,
    padding: spacing.xl,
  },
});
