import { useSelector } from 'react-redux';
import KeyboardWedgeInput from '../components/KeyboardWedgeInput';
import ScreenHeader from '../components/ScreenHeader';
import ScreenLayout from '../components/ScreenLayout';
import { useRefusedReads } from '../hooks/useRefusedReads';
import { selectTerminal, selectUser } from '../store';

/**
 * The header of a screen that counts no cases, and the hidden input that refuses
 * scanner reads on it. Set `needsKeyboard` while a form or a dialog is shown,
 * because that input otherwise keeps the focus.
 */
export default function ScreenFrame({
  title,
  headerAccessory,
  needsKeyboard = false,
  onBack,
  children,
}) {
  // A logout or a reset clears these before navigation removes the screen.
  const terminalName = useSelector(selectTerminal)?.name ?? '';
  const userName = useSelector(selectUser)?.displayName ?? '';
  const inputProps = useRefusedReads({ isEnabled: !needsKeyboard });
  return (
    <ScreenLayout>
      <KeyboardWedgeInput {...inputProps} />
      <ScreenHeader
        terminalName={terminalName}
        userName={userName}
        title={title}
        onBack={onBack}
      >
        {headerAccessory}
      </ScreenHeader>
      {children}
    </ScreenLayout>
  );
}
