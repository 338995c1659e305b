export const USER_ROLES = ['operator', 'lead'];
export const LABEL_FORMAT_KINDS = ['scm', 'custom'];
export const SYMBOLOGIES = ['code128', 'itf', 'qr', 'ean13'];
export const DOCUMENT_LAYOUTS = ['combined', 'perStore'];
export const PAPER_NAMES = ['A4', 'Letter'];
export const SCAN_SOURCES = ['camera', 'bluetooth', 'manual'];
export const SCAN_RESULTS = [
  'ok',
  'duplicate',
  'unknownStore',
  'wrongCustomer',
  'unreadable',
];
