import BottomActionBar from '../BottomActionBar';
import PillButton from '../PillButton';

/**
 * Each button is a set of PillButton props. No button on Scan is `focusable`: on
 * Android, the Enter key of a keyboard wedge presses the focused button.
 */
export default function ScanActionBar({ secondaryButton, primaryButton }) {
  return (
    <BottomActionBar>
      <PillButton variant="outlined" focusable={false} {...secondaryButton} />
      <PillButton focusable={false} {...primaryButton} />
    </BottomActionBar>
  );
}
