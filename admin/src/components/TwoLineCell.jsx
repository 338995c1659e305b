import { Text } from '@mantine/core';

export default function TwoLineCell({ detail, children }) {
  return (
    <>
      <div>{children}</div>
      {detail && (
        <Text size="sm" c="dimmed" textWrap="wrap">
          {detail}
        </Text>
      )}
    </>
  );
}
