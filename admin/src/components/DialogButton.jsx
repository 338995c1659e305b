import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import Icon from './Icon.jsx';

/** A button that mounts `renderDialog(onClose)` until that dialog closes. */
export default function DialogButton({ icon, renderDialog, ...buttonProps }) {
  const [isOpen, dialog] = useDisclosure();

  return (
    <>
      <Button
        aria-haspopup="dialog"
        leftSection={icon && <Icon path={icon} />}
        onClick={dialog.open}
        {...buttonProps}
      />
      {isOpen && renderDialog(dialog.close)}
    </>
  );
}
