// Counts every record of an inspection, whatever its result or void flag.
export const MAX_SCANS_PER_INSPECTION = 5000;
export const SCAN_COUNT_WARNING_THRESHOLD = 4500;

// Text lengths are in UTF-16 code units. MAX_LABEL_LENGTH and MAX_SERIAL_LENGTH
// keep the largest possible inspection below MAX_UPLOAD_BYTES.
export const MAX_LABEL_LENGTH = 512;
export const MAX_SERIAL_LENGTH = 128;
export const MAX_CODE_LENGTH = 32;
export const MAX_NAME_LENGTH = 100;
export const MAX_MEMO_LENGTH = 500;
export const MAX_REASON_LENGTH = 200;
export const MAX_FOOTER_TEXT_LENGTH = 200;

export const MAX_UPLOAD_BYTES = 16 * 1024 * 1024;
export const MAX_IMPORT_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50000;

// Terminals download the plans whose shipDate is at most this many days old.
export const PLAN_SYNC_WINDOW_DAYS = 7;

// Find a case omits earlier shipping dates once it has this many scans. A serial
// such as 000001 can occur for every store on every day.
export const CASE_SEARCH_SCAN_LIMIT = 100;
