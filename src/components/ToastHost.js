import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import ToastCard from './ToastCard';

function createToastRenderer(tone, icon) {
  return ({ text1, isVisible }) => (
    <ToastCard message={text1} tone={tone} icon={icon} isVisible={isVisible} />
  );
}

const TOAST_RENDERERS = {
  success: createToastRenderer('green', 'check-circle'),
  error: createToastRenderer('red', 'alert-circle'),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top} />;
}
