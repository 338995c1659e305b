import { Modal } from '@mantine/core';
import { useEffect, useState } from 'react';

/** A Modal that is mounted only while open, so that its state starts anew. */
export default function Dialog(modalProps) {
  // Modal restores focus when `opened` changes, but not when it unmounts.
  const [openerElement] = useState(document.activeElement);
  useEffect(() => () => openerElement.focus(), [openerElement]);

  return <Modal opened {...modalProps} />;
}
