// A table has the store code and at least one of its other fields.
// - `titlePattern` matches a header in lower case, without spaces or punctuation.
// - `generalTitlePattern` matches headers that can also mean something else,
//   such as `ID`. They apply when no header matches `titlePattern`.
// - `valuePattern` matches typical values. It decides between general headers,
//   and identifies the column in a file with no header.

const STORE =
  '(store|shop|branch|outlet|location|site|shipto|destination|店舗?|納品先|配送先|出荷先|お?届け?先)';
const CASE = '(cases?|cartons?|ctns?|box|boxes|ケース|カートン|箱|個口|梱包?)';
const IDENTIFIER = '(code|number|num|nbr|no|nr|id|cd|#|コード|番号?)';
const QUANTITY = '(count|quantity|qty|数量?)';
const PLANNED = '(planned|total|numberof|noof|#of|出荷|予定|出荷予定)';

function createTitlePattern(source) {
  return new RegExp(`^(${source})$`, 'u');
}

const STORE_CODE_FIELD = {
  name: 'storeCode',
  title: 'store code',
  titlePattern: createTitlePattern(`${STORE}${IDENTIFIER}`),
  generalTitlePattern: createTitlePattern(`code|コード|id|${STORE}`),
  valuePattern: /^([a-z]{1,3}-?)?\d{1,6}$/i,
};

const STORE_NAME_FIELD = {
  name: 'storeName',
  title: 'store name',
  titlePattern: createTitlePattern(`${STORE}(name|名称?)`),
  generalTitlePattern: createTitlePattern(`name|名称|名前|${STORE}`),
  valuePattern: /^(?![a-z]{1,3}-?\d+$).*\p{L}/iu,
};

const CASES_FIELD = {
  name: 'cases',
  title: 'number of cases',
  titlePattern: createTitlePattern(`${PLANNED}?${CASE}${QUANTITY}?`),
  generalTitlePattern: createTitlePattern(`${PLANNED}?${QUANTITY}|planned`),
  valuePattern: /^\d{1,6}$/,
};

const LABEL_FIELD = {
  name: 'label',
  title: 'label',
  titlePattern: createTitlePattern(
    `(${CASE}|scm)?(sscc(18)?|label|ラベル)${IDENTIFIER}?`,
  ),
  generalTitlePattern: createTitlePattern(
    `(${CASE}|scm)${IDENTIFIER}|(serial|シリアル)${IDENTIFIER}?|${CASE}?(barcode|バーコード)`,
  ),
  valuePattern: /^[a-z]{0,6}\d{8,}$/i,
  // `Serial No.` and `Case No.` also head row numbers and counts.
  excludedValuePattern: /^[1-9]\d{0,3}$/,
};

export const SHIP_DATE_TITLE_PATTERN = createTitlePattern(
  '(ship(ping|ment)?|d[ie]spatch)?date|出荷(予定)?日|日付',
);

export const STORE_FIELDS = [STORE_CODE_FIELD, STORE_NAME_FIELD];
export const PLAN_FIELDS = [STORE_CODE_FIELD, CASES_FIELD, LABEL_FIELD];
