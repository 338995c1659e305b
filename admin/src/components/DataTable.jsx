import { Anchor, Table, VisuallyHidden } from '@mantine/core';
import { Link, useNavigate } from 'react-router';
import classes from './DataTable.module.css';

function getCellProps({ isNumeric, isActions, isSingleLine }) {
  const isEndAligned = isNumeric || isActions;
  return {
    mod: {
      'end-aligned': isEndAligned,
      'single-line': isEndAligned || isSingleLine,
    },
  };
}

/**
 * Each of `columns` is `{ title, renderCell, width, isNumeric, isActions,
 * isSingleLine }`. With `getRowLink`, the first cell is the row's link.
 */
export default function DataTable({ label, columns, rows, getRowLink }) {
  const navigate = useNavigate();

  function handleRowClick(event, row) {
    // React also bubbles events from a cell's portals, such as its dialogs.
    const isPlainCellClick =
      event.currentTarget.contains(event.target) &&
      !event.target.closest('a, button') &&
      window.getSelection().isCollapsed;
    if (isPlainCellClick) {
      navigate(getRowLink(row));
    }
  }

  function renderCell(column, row) {
    const content = column.renderCell(row);
    return getRowLink && column === columns[0] ? (
      <Anchor component={Link} to={getRowLink(row)} fw={700}>
        {content}
      </Anchor>
    ) : (
      content
    );
  }

  return (
    <div
      className={classes.scrollArea}
      role="group"
      aria-label={`${label} table`}
      tabIndex={0}
    >
      <Table aria-label={label} highlightOnHover={Boolean(getRowLink)}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(column => (
              <Table.Th
                key={column.title}
                scope="col"
                w={column.width}
                {...getCellProps(column)}
              >
                {column.isActions ? (
                  <VisuallyHidden>{column.title}</VisuallyHidden>
                ) : (
                  column.title
                )}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, rowIndex) => (
            <Table.Tr
              key={row.id ?? rowIndex}
              className={getRowLink && classes.linkedRow}
              onClick={getRowLink && (event => handleRowClick(event, row))}
            >
              {columns.map(column => (
                <Table.Td
                  key={column.title}
                  data-title={column.isActions ? undefined : column.title}
                  {...getCellProps(column)}
                >
                  {renderCell(column, row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
