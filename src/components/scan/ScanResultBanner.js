import { formatCount, formatQuantity } from '@tallybay/domain';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useCompactFontScale } from '../../hooks/useCompactFontScale';
import { palette, tones } from '../../theme/palette';
import { spacing } from '../../theme/spacing';
import CompactText from '../CompactText';
import Icon from '../Icon';

const BANNER_HEIGHT = 80;

const APPEARANCES = {
  idle: { icon: 'barcode-scan', backgroundColor: palette.slate },
  entry: { icon: 'keyboard-outline', backgroundColor: palette.slate },
  ok: { icon: 'check-circle', backgroundColor: tones.green.foreground },
  warning: {
    icon: 'alert-circle-check',
    backgroundColor: tones.blue.foreground,
  },
  duplicate: { icon: 'content-copy', backgroundColor: tones.orange.foreground },
  error: { icon: 'close-octagon', backgroundColor: palette.danger },
  undone: { icon: 'undo', backgroundColor: palette.slate },
};

const IDLE_BANNER = {
  kind: 'idle',
  title: 'Ready',
  detail: 'Scan a case label.',
  cases: null,
};

const ENTRY_BANNER = {
  kind: 'entry',
  title: 'Type the label',
  detail: 'Copy the line under the barcode.',
  cases: null,
};

function describeBanner({ title, detail, cases }) {
  const countText = cases === null ? '' : `, ${formatQuantity(cases, 'case')}`;
  return `${title}${countText}. ${detail}`;
}

/** `banner` is null before the first read, and a new object after each one. */
export default function ScanResultBanner({ banner, isAwaitingEntry }) {
  const announcedBannerRef = useRef(banner);
  const height = BANNER_HEIGHT * useCompactFontScale();
  const content = isAwaitingEntry ? ENTRY_BANNER : (banner ?? IDLE_BANNER);
  const { icon, backgroundColor } = APPEARANCES[content.kind];

  // iOS has no live regions, and Android's skip a result with unchanged text.
  useEffect(() => {
    if (banner && banner !== announcedBannerRef.current) {
      announcedBannerRef.current = banner;
      AccessibilityInfo.announceForAccessibility(describeBanner(banner));
    }
  }, [banner]);

  return (
    <View
      accessible
      accessibilityLabel={describeBanner(content)}
      style={[styles.banner, { backgroundColor, height }]}
      testID="scan-result-banner"
    >
      <Icon name={icon} size={38} color={palette.inverseText} />
      <View style={styles.texts}>
        <CompactText
          variant="heading"
          color={palette.inverseText}
          adjustsFontSizeToFit
          numberOfLines={1}
          testID="scan-result-title"
        >
          {content.title}
        </CompactText>
        <CompactText
          color={palette.inverseText}
          numberOfLines={2}
          style={styles.detail}
        >
          {content.detail}
        </CompactText>
      </View>
      {content.cases !== null && (
        <CompactText variant="display" color={palette.inverseText}>
          {formatCount(content.cases)}
        </CompactText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
  // The default line height of Japanese text would exceed BANNER_HEIGHT.
  detail: { lineHeight: 20 },
});
