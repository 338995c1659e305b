import { Group, Stack } from '@mantine/core';

/** `children` beside a narrow `panel`, which wraps below them on a small screen. */
export default function SidePanelLayout({ panel, children }) {
  return (
    <Group align="flex-start">
      <Stack flex="999 1 36rem" miw={0}>
        {children}
      </Stack>
      <Stack flex="1 1 19.125rem" miw={0}>
        {panel}
      </Stack>
    </Group>
  );
}
