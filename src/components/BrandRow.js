import { StyleSheet, View } from 'react-native';
import { palette } from '../theme/palette';
import { CONTROL_HEIGHT, spacing } from '../theme/spacing';
import { getInitials } from '../utils/getInitials';
import AppText from './AppText';
import CompactText from './CompactText';
import Logo from './Logo';

const AVATAR_SIZE = 34;

export default function BrandRow({ terminalName, userName }) {
  return (
    <View style={styles.row}>
      <Logo size={26} />
      <AppText
        variant="heading"
        color={palette.inverseText}
        style={styles.appName}
      >
        Tallybay
      </AppText>
      <View
        accessible
        accessibilityLabel={`${userName} on ${terminalName}`}
        style={styles.identity}
      >
        <CompactText
          variant="secondary"
          color={palette.inverseText}
          numberOfLines={1}
          style={styles.terminalName}
        >
          {terminalName}
        </CompactText>
        <View style={styles.avatar}>
          <AppText
            variant="secondaryBold"
            color={palette.navy}
            allowFontScaling={false}
          >
            {getInitials(userName)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  appName: { fontSize: 21 },
  identity: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    justifyContent: 'flex-end',
  },
  terminalName: { flexShrink: 1 },
  avatar: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderRadius: AVATAR_SIZE / 2,
    height: AVATAR_SIZE,
    justifyContent: 'center',
    width: AVATAR_SIZE,
  },
});
