import { palette } from '../theme/palette';
import AppText from './AppText';

export default function SectionTitle({ children }) {
  return (
    <AppText
      variant="bodyBold"
      color={palette.secondaryText}
      accessibilityRole="header"
    >
      {children}
    </AppText>
  );
}
