import escapeHtml from 'escape-html';
import {
  formatCount,
  formatPlanDifference,
  formatQuantity,
} from '../countFormatting.js';
import { compareWithPlan } from '../planComparison.js';
import {
  BORDER_WIDTH,
  CELL_PADDING,
  CODE_COLUMN_WIDTH,
  COUNT_COLUMN_WIDTH,
  TEXT_STYLES,
} from './dimensions.js';
import { estimateTextHeight, estimateTextWidth } from './textMeasurement.js';

// A table is `{ width, columns }`. A row is `{ html, height }`.

const CASES_COLUMN = { key: 'cases', title: 'Cases', className: 'count cases' };
const PLAN_COUNT_COLUMNS = [
  { key: 'planned', title: 'Planned', className: 'count' },
  CASES_COLUMN,
  { key: 'difference', title: 'Difference', className: 'count' },
];

export function createTable({ width, hasPlan }) {
  const countColumns = hasPlan ? PLAN_COUNT_COLUMNS : [CASES_COLUMN];
  const nameWidth =
    width - CODE_COLUMN_WIDTH - countColumns.length * COUNT_COLUMN_WIDTH;
  const columns = [
    { key: 'code', title: 'Code', className: 'code', width: CODE_COLUMN_WIDTH },
    { key: 'name', title: 'Store', className: 'name', width: nameWidth },
    ...countColumns.map(column => ({ ...column, width: COUNT_COLUMN_WIDTH })),
  ];
  return { width, columns };
}

function buildRow(table, getCellText, { className, tagName = 'td' }) {
  const textStyle =
    className === 'large' ? TEXT_STYLES.large : TEXT_STYLES.body;
  let cellsHtml = '';
  let textHeight = 0;
  for (const column of table.columns) {
    const text = getCellText(column);
    const textWidth = column.width - 2 * CELL_PADDING;
    cellsHtml += `<${tagName} class="${column.className}">${escapeHtml(text)}</${tagName}>`;
    textHeight = Math.max(
      textHeight,
      estimateTextHeight(text, textStyle, textWidth),
    );
  }
  return {
    html: `<tr class="${className}">${cellsHtml}</tr>`,
    height: textHeight + 2 * CELL_PADDING + BORDER_WIDTH,
  };
}

export function sumCases(storeRows) {
  return storeRows.reduce((total, storeRow) => total + storeRow.cases, 0);
}

function buildCountRow(table, { code, name, storeRows, className }) {
  const cellFormatters = {
    code: () => code,
    name: () => name,
    cases: () => formatCount(sumCases(storeRows)),
    planned: () => formatCount(compareWithPlan(storeRows).plannedCases),
    difference: () => formatPlanDifference(compareWithPlan(storeRows)),
  };
  return buildRow(table, ({ key }) => cellFormatters[key](), { className });
}

export function buildHeaderRow(table) {
  return buildRow(table, column => column.title, {
    className: 'header',
    tagName: 'th',
  });
}

export function buildTotalRow(table, storeRows) {
  return buildCountRow(table, {
    code: 'Total',
    name: formatQuantity(storeRows.length, 'store'),
    storeRows,
    className: 'total',
  });
}

function buildSerialRows(table, { code, name, serials }) {
  const maxSerialWidth = serials.reduce(
    (maxWidth, serial) =>
      Math.max(maxWidth, estimateTextWidth(serial, TEXT_STYLES.small)),
    0,
  );
  const serialsPerRow = Math.max(
    1,
    Math.floor(table.width / (maxSerialWidth + 2 * CELL_PADDING)),
  );
  const widthPercent = Math.floor(1000 / serialsPerRow) / 10;
  const renderSerial = serial =>
    `<span style="width:${widthPercent}%">${escapeHtml(serial)}</span>`;
  // It has no counts, so that adding up a column gives the total.
  const continuationCells = { code, name: `${name} (continued)` };
  const continuationRow = buildRow(
    table,
    ({ key }) => continuationCells[key] ?? '',
    { className: 'continued' },
  );

  const rows = [];
  for (let index = 0; index < serials.length; index += serialsPerRow) {
    const rowSerials = serials.slice(index, index + serialsPerRow);
    // A serial can wrap only when it is alone in its row.
    const textHeight = estimateTextHeight(
      rowSerials[0],
      TEXT_STYLES.small,
      table.width - 2 * CELL_PADDING,
    );
    rows.push({
      html: `<tr class="serials"><td colspan="${table.columns.length}"><div>${rowSerials.map(renderSerial).join(' ')}</div></td></tr>`,
      height: textHeight + CELL_PADDING / 2,
      continuationRow,
    });
  }
  return rows;
}

/** Returns a store's count row, followed by its serial rows if `showSerials`. */
export function buildStoreRows(table, storeRow, { layout, showSerials }) {
  const countRow = buildCountRow(table, {
    code: storeRow.code,
    name: storeRow.name,
    storeRows: [storeRow],
    className: layout === 'perStore' ? 'large' : 'store',
  });
  return showSerials
    ? [countRow, ...buildSerialRows(table, storeRow)]
    : [countRow];
}
