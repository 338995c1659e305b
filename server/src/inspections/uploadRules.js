const INSPECTION_REFERENCES = Object.entries({
  terminalId: 'terminals',
  userId: 'users',
  customerId: 'customers',
});

const SCAN_REFERENCES = Object.entries({
  labelFormatId: 'labelFormats',
  storeId: 'stores',
  userId: 'users',
  voidedByUserId: 'users',
});

const COMPARED_SCAN_FIELDS = ['raw', 'storeId', 'serial', 'result', 'void'];

/** Returns `{ collection, field, id }` for the first use of each id in each field of `upload`. */
export function listReferences(upload) {
  const references = INSPECTION_REFERENCES.map(([field, collection]) => ({
    collection,
    field,
    id: upload[field],
  }));
  for (const [field, collection] of SCAN_REFERENCES) {
    const seenIds = new Set();
    upload.scans.forEach(({ [field]: id }, index) => {
      if (id && !seenIds.has(id)) {
        seenIds.add(id);
        references.push({ collection, field: `scans.${index}.${field}`, id });
      }
    });
  }
  return references;
}

function hasSameScans(storedScans, uploadedScans) {
  const storedScansById = new Map(storedScans.map(scan => [scan.id, scan]));
  return (
    storedScans.length === uploadedScans.length &&
    uploadedScans.every(scan =>
      COMPARED_SCAN_FIELDS.every(
        field => storedScansById.get(scan.id)?.[field] === scan[field],
      ),
    )
  );
}

/** True for two cancellations, or for the same scans and void flags in any order. */
export function hasSameContent(storedInspection, upload) {
  return upload.cancelled
    ? storedInspection.cancelled
    : !storedInspection.cancelled &&
        hasSameScans(storedInspection.scans, upload.scans);
}
