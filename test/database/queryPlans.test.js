import { loadInspection } from '../../src/store';
import {
  createOpenInspection,
  createSyncedPhone,
} from '../store/support/phoneBuilders';
import { syncPlanOfLabels } from '../store/support/planBuilders';

const FULL_TABLE_SCAN =
  /^SCAN (scans|inspections|store_counts|planned_labels|planned_stores)\b/;
// A search on these columns alone reads a whole inspection, plan or customer.
const UNBOUNDED_SEARCH = /\((inspection_id|plan_id|customer_id)=\?\)/;

// Returns the query plan steps of every SELECT that `operation` runs.
async function listQueryPlanSteps(database, operation) {
  const spies = ['getFirstSync', 'getAllSync'].map(method =>
    jest.spyOn(database, method),
  );
  await operation();
  const statements = spies.flatMap(spy => spy.mock.calls);
  return statements
    .flatMap(([sql, parameters]) =>
      database.getAllSync(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    )
    .map(step => step.detail);
}

test('records a scan of any result without reading a whole inspection, plan or store list', async () => {
  const phone = await createSyncedPhone();
  await syncPlanOfLabels(phone, { '012': ['CASE-1'] });
  const inspection = createOpenInspection(phone);
  const labels = ['CASE-1', 'CASE-1', 'MF013000001', 'HD110000001', 'torn'];

  const steps = await listQueryPlanSteps(phone.database, () =>
    labels.forEach(label => inspection.scanLabel(label)),
  );

  expect(steps).toContainEqual(
    expect.stringContaining('one_counted_scan_per_raw'),
  );
  expect(
    steps.filter(
      step => FULL_TABLE_SCAN.test(step) || UNBOUNDED_SEARCH.test(step),
    ),
  ).toEqual([]);
});

test('starts, loads an inspection and lists its log without reading older inspections', async () => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone);

  const steps = await listQueryPlanSteps(phone.database, async () => {
    await phone.restartApp();
    phone.dispatchOrThrow(loadInspection(inspection.id));
    inspection.queryLog();
  });

  expect(steps).toContainEqual(expect.stringContaining('SEARCH scans'));
  expect(steps.filter(step => FULL_TABLE_SCAN.test(step))).toEqual([]);
});
