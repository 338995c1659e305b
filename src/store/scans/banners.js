import { describeScan } from '@tallybay/domain';

// A banner is `{ kind, title, detail, cases }`; `cases` is its store's count, or null.

const BANNER_KINDS_BY_RESULT = { ok: 'ok', duplicate: 'duplicate' };

export function buildResultBanner({ scan, storeRow, planWarning }) {
  const resultKind = BANNER_KINDS_BY_RESULT[scan.result] ?? 'error';
  return {
    ...describeScan(scan, planWarning),
    kind: planWarning ? 'warning' : resultKind,
    cases: storeRow?.cases ?? null,
  };
}

export function buildFailureBanner({ code, message }) {
  return {
    kind: 'error',
    title: code === 'scanLimitReached' ? 'Inspection full' : 'Not saved',
    detail: message,
    cases: null,
  };
}

export function buildUndoBanner(storeRow, serial) {
  return {
    kind: 'undone',
    title: 'Undone',
    detail: `Case ${serial}, ${storeRow.code} ${storeRow.name}`,
    cases: storeRow.cases,
  };
}
