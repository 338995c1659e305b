import { Group, Pagination, Text } from '@mantine/core';
import { formatCount } from '@tallybay/domain';
import { PAGE_SIZE } from '../utils/paging.js';

const CONTROL_LABELS = { previous: 'Previous page', next: 'Next page' };

function describeRowRange(page, totalCount) {
  const firstRowNumber = (page - 1) * PAGE_SIZE + 1;
  const lastRowNumber = Math.min(page * PAGE_SIZE, totalCount);
  return firstRowNumber > totalCount
    ? `Page ${formatCount(page)} is empty. Choose another page.`
    : `${formatCount(firstRowNumber)} to ${formatCount(lastRowNumber)} of ${formatCount(totalCount)}`;
}

export default function TablePagination({ page, totalCount, onChange }) {
  const pageCount = Math.ceil(totalCount / PAGE_SIZE);

  return (
    <Group justify="space-between" px="lg" py="sm">
      <Text size="sm" c="dimmed" aria-live="polite">
        {describeRowRange(page, totalCount)}
      </Text>
      {Math.max(page, pageCount) > 1 && (
        <Pagination
          total={pageCount}
          value={page}
          onChange={onChange}
          radius="xl"
          getItemProps={itemPage => ({ 'aria-label': `Page ${itemPage}` })}
          getControlProps={control => ({
            'aria-label': CONTROL_LABELS[control],
          })}
        />
      )}
    </Group>
  );
}
