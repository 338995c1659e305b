import { Anchor, Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { mdiArrowLeft } from '@mdi/js';
import { Link } from 'react-router';
import Icon from './Icon.jsx';

export default function PageHeader({
  title,
  description,
  backLink,
  badge,
  children,
}) {
  useDocumentTitle(`${title} · Tallybay`);

  return (
    <div>
      {backLink && (
        <Anchor
          component={Link}
          to={backLink.to}
          display="inline-block"
          fz="sm"
          fw={600}
        >
          <Group
            component="span"
            gap={4}
            wrap="nowrap"
            style={{ overflowWrap: 'anywhere' }}
          >
            <Icon path={mdiArrowLeft} size={16} />
            {backLink.label}
          </Group>
        </Anchor>
      )}
      <Group justify="space-between" align="flex-start">
        <Box flex="1 1 18rem" miw={0}>
          <Group gap="sm" mih={42}>
            <Title miw={0}>{title}</Title>
            {badge}
          </Group>
          {description && <Text c="dimmed">{description}</Text>}
        </Box>
        {children && <Group gap="xs">{children}</Group>}
      </Group>
    </div>
  );
}
