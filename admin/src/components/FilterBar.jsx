import { Group } from '@mantine/core';
import classes from './FilterBar.module.css';

export default function FilterBar({ children }) {
  return (
    <Group
      role="search"
      align="flex-end"
      gap="xs"
      className={classes.filterBar}
    >
      {children}
    </Group>
  );
}
