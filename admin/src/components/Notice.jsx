import { Alert } from '@mantine/core';
import {
  mdiAlert,
  mdiAlertCircle,
  mdiCheckCircle,
  mdiInformation,
} from '@mdi/js';
import Icon from './Icon.jsx';

const ICONS_BY_COLOR = {
  blue: mdiInformation,
  green: mdiCheckCircle,
  orange: mdiAlert,
  red: mdiAlertCircle,
};

export default function Notice({ color, title, children }) {
  return (
    <Alert
      role={color === 'red' ? 'alert' : 'status'}
      color={color}
      title={title}
      icon={<Icon path={ICONS_BY_COLOR[color]} size={18} />}
      radius="lg"
      p={14}
      bd={`1px solid ${color}.3`}
      styles={styles}
    >
      {children}
    </Alert>
  );
}

const styles = {
  icon: { marginInlineEnd: 6 },
  body: { gap: 2, minWidth: 0 },
  title: { fontSize: '0.9375rem' },
  message: { color: 'inherit', fontSize: '0.9375rem', lineHeight: 1.4 },
};
