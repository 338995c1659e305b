import {
  MAX_LABEL_LENGTH,
  MAX_SCANS_PER_INSPECTION,
  MAX_SERIAL_LENGTH,
  sanitizeText,
} from '@tallybay/domain';
import fc from 'fast-check';
import {
  changeRecord,
  createDocumentSetting,
} from '../../server/test/support/builders';
import { unicodeTextArbitrary } from '../../server/test/support/unicodeText';
import {
  closeInspection,
  createQuantityListPdf,
  sendResults,
  syncMasters,
} from '../../src/store';
import {
  createClosedInspection,
  createOpenInspection,
  fillWithDuplicates,
} from '../store/support/phoneBuilders';
import {
  createWarehouse,
  startRealServer,
  withSyncedPhone,
} from './support/realServer';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.RANDOM_SEED ?? 1),
  numRuns: 40,
  includeErrorInReport: true,
};
const VALID_LABEL = 'HD0012000001';

// The text is the whole label, its serial, its store code, or is cut at the length limit.
const labelArbitrary = fc.oneof(
  unicodeTextArbitrary,
  unicodeTextArbitrary.map(text => `HD0012${text}00000`),
  unicodeTextArbitrary.map(text => `HD${text}000000000`),
  unicodeTextArbitrary.map(text => 'x'.repeat(509) + text.repeat(4)),
);

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.stopServer());

// Checks `predicate(value, { phone, warehouse })` with a format of any length.
async function assertProperty(arbitrary, predicate) {
  const warehouse = await createWarehouse(server);
  const { organization, customer, labelFormat } = warehouse;
  const setting = await createDocumentSetting(organization, {
    showSerials: true,
  });
  await changeRecord(organization, `/api/customers/${customer.id}`, {
    documentSettingId: setting.id,
  });
  await changeRecord(organization, `/api/label-formats/${labelFormat.id}`, {
    length: null,
  });
  await withSyncedPhone(server.serverUrl, warehouse, phone =>
    fc.assert(
      fc.asyncProperty(arbitrary, value =>
        predicate(value, { phone, warehouse }),
      ),
      PROPERTY_OPTIONS,
    ),
  );
}

async function createSentInspection(phone, { labels = [], memo }) {
  const inspection = createClosedInspection(phone, {
    labels: [VALID_LABEL, ...labels],
    memo,
  });
  expect(await phone.dispatch(sendResults())).toEqual({
    sentCount: 1,
    failedCount: 0,
  });
  return inspection;
}

async function renameFirstStore({ phone, warehouse }, name) {
  const { organization, customer, stores } = warehouse;
  const path = `/api/customers/${customer.id}/stores/${stores[0].id}`;
  const store = await changeRecord(organization, path, { name });
  await phone.dispatchOrThrow(syncMasters());
  return store;
}

function listLabelFields(scans) {
  return scans
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    .map(({ raw, serial, result }) => ({ raw, serial, result }));
}

async function renderHtml(phone, inspection) {
  const { filePath } = await phone.dispatchOrThrow(
    createQuantityListPdf({ inspectionId: inspection.id }),
  );
  return phone.adapters.pdfExporter.getDocument(filePath).html;
}

test('any label is sent, and the server has the text that the phone has', () =>
  assertProperty(
    fc.array(labelArbitrary, { minLength: 10, maxLength: 20 }),
    async (labels, { phone, warehouse }) => {
      const inspection = await createSentInspection(phone, { labels });

      const { items } = await warehouse.getAsAdmin(
        `/api/inspections/${inspection.id}/scans`,
      );

      expect(listLabelFields(items)).toEqual(
        listLabelFields(inspection.queryLog().scans),
      );
    },
  ));

test('any label is recorded or ignored, and none fails to save', () =>
  assertProperty(
    fc.array(labelArbitrary, { minLength: 20 }),
    async (labels, { phone }) => {
      const inspection = createOpenInspection(phone, { labels: [VALID_LABEL] });

      const outcomes = [...labels, ...labels].map(raw =>
        inspection.scanLabel(raw),
      );
      phone.dispatchOrThrow(closeInspection({ inspectionId: inspection.id }));

      expect(outcomes.filter(outcome => outcome.failure)).toEqual([]);
    },
  ));

test('any memo is sent', () =>
  assertProperty(unicodeTextArbitrary, async (memo, { phone, warehouse }) => {
    const { id } = await createSentInspection(phone, { memo });

    const serverInspection = await warehouse.getAsAdmin(
      `/api/inspections/${id}`,
    );

    expect(serverInspection.memo).toBe(sanitizeText(memo).trim());
  }));

test('any store name reaches the phone unchanged, and its inspection is sent', () =>
  assertProperty(unicodeTextArbitrary, async (name, system) => {
    const store = await renameFirstStore(system, name);

    const inspection = await createSentInspection(system.phone, {});

    expect(inspection.getStoreRow(store.code).name).toBe(store.name);
  }));

test('no serial, memo or store name adds an element to the quantity list', () =>
  assertProperty(unicodeTextArbitrary, async (text, system) => {
    const { phone } = system;
    const markup = `<q>${text}`;
    await renameFirstStore(system, markup);

    const inspection = createClosedInspection(phone, {
      labels: [`HD0012${markup}000`],
      memo: markup,
    });

    const html = await renderHtml(phone, inspection);
    expect(html).not.toMatch(/<(q|img)\b/);
    expect(html.match(/&lt;q&gt;/g)).toHaveLength(3);
  }));

test('a full inspection of the longest labels in three-byte characters is sent', async () => {
  const warehouse = await createWarehouse(server);
  const { organization, labelFormat } = warehouse;
  await changeRecord(organization, `/api/label-formats/${labelFormat.id}`, {
    length: MAX_LABEL_LENGTH,
    serialLength: MAX_SERIAL_LENGTH,
  });
  await withSyncedPhone(server.serverUrl, warehouse, async phone => {
    const inspection = createOpenInspection(phone, {
      labels: ['HD0012'.padEnd(MAX_LABEL_LENGTH, '箱')],
    });
    fillWithDuplicates(phone, inspection, MAX_SCANS_PER_INSPECTION);
    phone.dispatchOrThrow(closeInspection({ inspectionId: inspection.id }));

    const outcome = await phone.dispatch(sendResults());

    expect(outcome).toEqual({ sentCount: 1, failedCount: 0 });
  });
});
