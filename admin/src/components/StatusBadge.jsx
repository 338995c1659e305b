import { Badge } from '@mantine/core';

export default function StatusBadge({ color, children }) {
  return (
    <Badge
      component="span"
      variant="light"
      size="lg"
      color={color}
      tt="none"
      lts={0}
      miw="max-content"
    >
      {children}
    </Badge>
  );
}
