import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { showErrorToast } from '../utils/toasts';

// Any other result can come from a typing error, so the text stays editable.
const FINAL_RESULTS = ['ok', 'duplicate'];

/**
 * Holds the keypad's state on Scan. `onSubmit(text)` returns the result of
 * recordScan. Back hides the keypad and keeps its text. `isAwaitingEntry` is true
 * while `banner` is still the result of a read that preceded the keypad.
 */
export function useManualEntry({ banner, onSubmit }) {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [bannerAtOpen, setBannerAtOpen] = useState(null);

  usePreventRemove(isOpen, () => setIsOpen(false));

  function openKeypad() {
    setIsOpen(true);
    setBannerAtOpen(banner);
  }

  function resetEntry() {
    setIsOpen(false);
    setText('');
  }

  function submitEntry() {
    const { result } = onSubmit(text);
    if (FINAL_RESULTS.includes(result)) {
      resetEntry();
    } else if (result === 'ignored') {
      showErrorToast('Not counted. Type the case barcode of this label.');
    }
  }

  return {
    isOpen,
    isAwaitingEntry: isOpen && banner === bannerAtOpen,
    text,
    openKeypad,
    setText,
    resetEntry,
    submitEntry,
  };
}
