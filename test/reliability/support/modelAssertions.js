import {
  loadInspection,
  queryScanLog,
  selectHome,
  selectStoreRows,
  selectUnsentCount,
} from '../../../src/store';
import {
  countCasesByStore,
  countMergedCases,
  findOpenInspection,
  listCountedScans,
  listStoredInspections,
} from './countingModel';

function expectStoreCounts(phone, inspection) {
  phone.dispatchOrThrow(loadInspection(inspection.id));
  const entries = phone
    .select(selectStoreRows, inspection.id)
    .filter(row => row.cases > 0)
    .map(row => [row.code, row.cases]);
  expect(Object.fromEntries(entries)).toEqual(countCasesByStore(inspection));
}

/** Checks Home, the unsent count, and the table of the open inspection. */
export function expectScreensToMatchModel({ phone, model }) {
  const inspections = listStoredInspections(model);
  const expectedCards = inspections.map(inspection => ({
    id: inspection.id,
    state: inspection.state,
    totalCases: listCountedScans(inspection).length,
  }));
  expect(phone.select(selectHome).todayInspections).toMatchObject(
    expectedCards.reverse(),
  );

  const closedCount = inspections.filter(
    ({ state }) => state === 'closed',
  ).length;
  expect(phone.select(selectUnsentCount)).toBe(
    closedCount + model.cancellationQueue.length,
  );

  const openInspection = findOpenInspection(model);
  if (openInspection) {
    expectStoreCounts(phone, openInspection);
  }
}

export function expectPhoneScansToMatchModel({ phone, model }) {
  for (const inspection of listStoredInspections(model)) {
    expectStoreCounts(phone, inspection);
    const { totalCount } = phone.dispatchOrThrow(
      queryScanLog({ inspectionId: inspection.id, status: 'ok' }),
    );
    expect(totalCount).toBe(listCountedScans(inspection).length);
  }
}

async function listServerInspections({ databaseClient, warehouse, shipDates }) {
  const { rows } = await databaseClient.query(
    `SELECT id, revision, ship_date::text AS "shipDate",
       total_cases AS "totalCases",
       (SELECT json_agg(json_build_object('raw', raw, 'result', result,
          'void', void, 'userId', scans.user_id, 'storeCode', stores.code)
          ORDER BY sequence_number)
        FROM scans LEFT JOIN stores ON stores.id = store_id
        WHERE scans.org_id = inspections.org_id
          AND inspection_id = inspections.id) AS scans
     FROM inspections
     WHERE org_id = $1 AND ship_date = ANY($2) AND NOT cancelled`,
    [warehouse.organization.id, shipDates],
  );
  return rows;
}

function buildExpectedServerInspection(inspection) {
  return {
    id: inspection.id,
    revision: inspection.revision,
    shipDate: inspection.shipDate,
    totalCases: listCountedScans(inspection).length,
    scans: inspection.scans.map(scan =>
      ['ok', 'duplicate'].includes(scan.result)
        ? scan
        : { ...scan, storeCode: null },
    ),
  };
}

function indexById(inspections) {
  return Object.fromEntries(inspections.map(item => [item.id, item]));
}

/** Checks every scan in PostgreSQL, and the merged total of the report. */
export async function expectServerToMatchModel(system) {
  const { model, warehouse, shipDates } = system;
  const inspections = listStoredInspections(model);
  expect(indexById(await listServerInspections(system))).toEqual(
    indexById(inspections.map(buildExpectedServerInspection)),
  );

  const [from, to] = shipDates;
  const { totals } = await warehouse.getAsAdmin('/api/reports', { from, to });
  expect(totals.totalCases).toBe(countMergedCases(model));
}
