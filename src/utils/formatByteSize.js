const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;

/** Formats `byteCount` as `168 KB` or `1.7 MB`, and never as `0 KB`. */
export function formatByteSize(byteCount) {
  const kilobyteCount = Math.max(1, Math.round(byteCount / BYTES_PER_KILOBYTE));
  return kilobyteCount < KILOBYTES_PER_MEGABYTE
    ? `${kilobyteCount} KB`
    : `${(kilobyteCount / KILOBYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
