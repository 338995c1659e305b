// A table has the store code and at least one of its other fields.
// - `titlePatterns` match a header in lower case, without spaces or punctuation.
//   They are in order of specificity: `Store code` wins over `Store`.
// - `valuePattern` identifies the column in a file with no header.

const STORE =
  '(store|shop|branch|outlet|location|site|shipto|destination|店舗?|納品先|配送先|出荷先|お?届け?先)';
const CASE = '(cases?|cartons?|ctns?|box|boxes|ケース|カートン|箱|個口|梱包?)';
const IDENTIFIER = '(code|number|num|nbr|no|nr|id|cd|#|コード|番号?)';
const QUANTITY = '(count|quantity|qty|数量?)';
const PLANNED = '(planned|total|numberof|noof|#of|出荷|予定|出荷予定)';

function createTitlePatterns(...sources) {
  return sources.map(source => new RegExp(`^(${source})$`, 'u'));
}

const STORE_CODE_FIELD = {
  name: 'storeCode',
  title: 'store code',
  titlePatterns: createTitlePatterns(
    `${STORE}${IDENTIFIER}`,
    'code|コード',
    'id',
    STORE,
  ),
  valuePattern: /^([a-z]{1,3}-?)?\d{1,6}$/i,
};

const STORE_NAME_FIELD = {
  name: 'storeName',
  title: 'store name',
  titlePatterns: createTitlePatterns(
    `${STORE}(name|名称?)`,
    'name|名称|名前',
    STORE,
  ),
  valuePattern: /^(?![a-z]{1,3}-?\d+$).*\p{L}/iu,
};

const CASES_FIELD = {
  name: 'cases',
  title: 'number of cases',
  titlePatterns: createTitlePatterns(
    `${PLANNED}?${CASE}${QUANTITY}?`,
    `${PLANNED}?${QUANTITY}|planned`,
  ),
  valuePattern: /^\d{1,6}$/,
};

const LABEL_FIELD = {
  name: 'label',
  title: 'label',
  titlePatterns: createTitlePatterns(
    `(${CASE}|scm)?(sscc(18)?|label|ラベル)${IDENTIFIER}?`,
    `(${CASE}|scm)${IDENTIFIER}|(serial|シリアル)${IDENTIFIER}?`,
    `${CASE}?(barcode|バーコード)`,
  ),
  valuePattern: /^[a-z]{0,6}\d{8,}$/i,
};

export const STORE_FIELDS = [STORE_CODE_FIELD, STORE_NAME_FIELD];
export const PLAN_FIELDS = [STORE_CODE_FIELD, CASES_FIELD, LABEL_FIELD];
