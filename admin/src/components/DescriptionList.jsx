import { DataList } from '@mantine/core';

/** Lists `items` of `{ label, value }`, omitting those with no value. */
export default function DescriptionList({ items }) {
  return (
    <DataList size="md" gap="xs" labelWidth="min(10rem, 35vw)">
      {items
        .filter(({ value }) => value || value === 0)
        .map(({ label, value }) => (
          <DataList.Item key={label}>
            <DataList.ItemLabel>{label}</DataList.ItemLabel>
            <DataList.ItemValue miw={0} style={{ whiteSpace: 'pre-line' }}>
              {value}
            </DataList.ItemValue>
          </DataList.Item>
        ))}
    </DataList>
  );
}
