import { tones } from '../../theme/palette';
import { describePlanDifference } from '../../utils/describeCases';
import AppText from '../AppText';

export default function StoreDifference({ store }) {
  return (
    <AppText
      variant="secondaryBold"
      color={tones.orange.foreground}
      testID={`store-difference-${store.code}`}
    >
      {describePlanDifference(store)}
    </AppText>
  );
}
