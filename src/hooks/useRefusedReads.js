import { useDispatch } from 'react-redux';
import { signalRefusedRead } from '../store';
import { showErrorToast } from '../utils/toasts';
import { useIsScreenActive } from './useIsScreenActive';
import { useKeyboardWedge } from './useKeyboardWedge';

/**
 * Answers a scanner read on a screen other than Scan with the error tone.
 * Otherwise the scanner's own beep suggests that the case was counted. Returns
 * the props of a KeyboardWedgeInput.
 */
export function useRefusedReads({ isEnabled }) {
  const dispatch = useDispatch();
  const isScreenActive = useIsScreenActive();

  function refuseRead() {
    dispatch(signalRefusedRead());
    showErrorToast('Not counted. Go to the Scan screen first.');
  }

  const { inputProps } = useKeyboardWedge({
    isEnabled: isEnabled && isScreenActive,
    onRead: refuseRead,
  });
  return inputProps;
}
