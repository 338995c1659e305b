import { EmptyState as MantineEmptyState } from '@mantine/core';
import Icon from './Icon.jsx';

export default function EmptyState({
  icon,
  color,
  title,
  description,
  children,
}) {
  return (
    <MantineEmptyState
      variant="light"
      color={color}
      icon={<Icon path={icon} />}
      title={title}
      description={description}
      px="lg"
      py={48}
    >
      {children && (
        <MantineEmptyState.Actions>{children}</MantineEmptyState.Actions>
      )}
    </MantineEmptyState>
  );
}
