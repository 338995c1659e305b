// Dimensions are in points.
export const PAPER_SIZES = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** Returns the setting for a customer that has none. */
export function createDefaultDocumentSetting(paper) {
  return {
    title: 'Quantity list',
    layout: 'combined',
    showSerials: false,
    footerText: '',
    paper,
  };
}

/** Formats the first eight digits of a UUID, as in `7F3A-91C2`. */
export function formatDocumentNumber(uuid) {
  return `${uuid.slice(0, 4)}-${uuid.slice(4, 8)}`.toUpperCase();
}
