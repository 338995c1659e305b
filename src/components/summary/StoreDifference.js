import { tones } from '../../theme/palette';
import { describePlanDifference } from '../../utils/describeCases';
import CompactText from '../CompactText';

export default function StoreDifference({ store }) {
  return (
    <CompactText
      variant="secondaryBold"
      color={tones.orange.foreground}
      testID={`store-difference-${store.code}`}
    >
      {describePlanDifference(store)}
    </CompactText>
  );
}
