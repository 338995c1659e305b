import { Group } from '@mantine/core';

export default function FilterBar({ children }) {
  return (
    <Group role="search" align="flex-end" gap="xs">
      {children}
    </Group>
  );
}
