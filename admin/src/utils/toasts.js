import { notifications } from '@mantine/notifications';
import { getErrorMessage } from '../api/apiErrors.js';

const TOAST_PROPS = {
  withBorder: true,
  closeButtonProps: { 'aria-label': 'Dismiss' },
};

export function showSuccessToast(title) {
  notifications.show({ ...TOAST_PROPS, title, color: 'green', role: 'status' });
}

/** Reports the RTK Query `error` of an action that has no form. */
export function showErrorToast(error) {
  const title = getErrorMessage(error);
  notifications.show({ ...TOAST_PROPS, title, color: 'red', autoClose: 10000 });
}
