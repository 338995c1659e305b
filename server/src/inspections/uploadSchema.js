import {
  MAX_LABEL_LENGTH,
  MAX_SCANS_PER_INSPECTION,
  SCAN_RESULTS,
  SCAN_SOURCES,
} from '@tallybay/domain';
import { z } from 'zod';
import {
  createArraySchema,
  idSchema,
  localDateSchema,
  textSchema,
} from '../validation/schemas.js';

// Far above the phone's input limits, so that a note never blocks an upload.
const MAX_NOTE_LENGTH = 10000;
const MIN_POSTGRES_EPOCH_MS = Date.UTC(-4712, 0, 1);
// Unlike z.iso.datetime, this allows the six-digit years of a wrong clock.
const ISO_TIME =
  /^(\d{4}|[+-]\d{6})-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;

const scannedTextSchema = textSchema.max(MAX_LABEL_LENGTH);
const noteSchema = textSchema.max(MAX_NOTE_LENGTH);

// The output is in epoch seconds, the argument of PostgreSQL's to_timestamp.
const clockValueSchema = z
  .stringFormat(
    'date-time',
    text => ISO_TIME.test(text) && !Number.isNaN(Date.parse(text)),
    'expected an ISO 8601 time with an offset',
  )
  .transform(text => Math.max(Date.parse(text), MIN_POSTGRES_EPOCH_MS) / 1000);

function checkStoreId({ value: scan, issues }) {
  if (scan.result === 'ok' && scan.storeId === null) {
    issues.push({
      code: 'custom',
      path: ['storeId'],
      input: null,
      message: 'a scan whose result is "ok" requires a storeId',
    });
  }
}

const scanSchema = z
  .object({
    id: idSchema,
    sequenceNumber: z.int32().min(0).nullish(),
    raw: scannedTextSchema,
    labelFormatId: idSchema.nullable().default(null),
    storeId: idSchema.nullable().default(null),
    serial: scannedTextSchema.nullable().default(null),
    result: z.enum(SCAN_RESULTS),
    void: z.boolean(),
    source: z.enum(SCAN_SOURCES),
    scannedAt: clockValueSchema,
    userId: idSchema.nullish(),
    voidedAt: clockValueSchema.nullish(),
    voidedByUserId: idSchema.nullish(),
  })
  .check(checkStoreId);

function assignSequenceNumbers(scans) {
  for (const [index, scan] of scans.entries()) {
    scan.sequenceNumber ??= index + 1;
  }
  return scans;
}

function createUniquenessCheck(field) {
  return (scans, context) => {
    const seenValues = new Set();
    for (const [index, scan] of scans.entries()) {
      if (seenValues.has(scan[field])) {
        context.addIssue({
          code: 'custom',
          path: [index, field],
          input: scan[field],
          message: `an earlier scan has the same ${field}`,
        });
        return;
      }
      seenValues.add(scan[field]);
    }
  };
}

const scansSchema = createArraySchema(scanSchema, MAX_SCANS_PER_INSPECTION)
  .overwrite(assignSequenceNumbers)
  .superRefine(createUniquenessCheck('id'))
  .superRefine(createUniquenessCheck('sequenceNumber'));

const revisionFields = { id: idSchema, revision: z.int32().min(1).default(1) };

const cancellationSchema = z.object({
  ...revisionFields,
  cancelled: z.literal(true),
});

// state, sentAt and totalCases are ignored: the server derives them.
const inspectionSchema = z.object({
  ...revisionFields,
  cancelled: z.literal(false).optional(),
  terminalId: idSchema,
  userId: idSchema,
  customerId: idSchema,
  shipDate: localDateSchema,
  memo: noteSchema.nullish(),
  differenceReason: noteSchema.nullish(),
  createdAt: clockValueSchema.nullish(),
  closedAt: clockValueSchema.nullish(),
  scans: scansSchema,
});

export const uploadSchema = z.discriminatedUnion('cancelled', [
  inspectionSchema,
  cancellationSchema,
]);
