/**
 * Splits `rows` into pages of at most `availableHeight`. The last page keeps
 * `trailingHeight` free and has at least one row. A row that starts a page is
 * preceded by its `continuationRow`, if it has one.
 */
export function paginateRows(rows, { availableHeight, trailingHeight }) {
  const pages = [[]];
  let usedHeight = 0;

  function appendRow(row) {
    pages[pages.length - 1].push(row);
    usedHeight += row.height;
  }

  rows.forEach((row, index) => {
    const isLastRow = index === rows.length - 1;
    const requiredHeight = row.height + (isLastRow ? trailingHeight : 0);
    if (index > 0 && usedHeight + requiredHeight > availableHeight) {
      pages.push([]);
      usedHeight = 0;
      if (row.continuationRow) {
        appendRow(row.continuationRow);
      }
    }
    appendRow(row);
  });
  return pages;
}
