import { addDays } from '@tallybay/domain';
import {
  queryEarlierInspections,
  refreshInspectionList,
  selectHome,
  sendResults,
} from '../../src/store';
import { setSystemClock } from '../support/systemClock';
import {
  createClosedInspection,
  createOpenInspection,
  createSyncedPhone,
} from './support/phoneBuilders';

beforeEach(() => setSystemClock('2027-01-07T23:50'));

function showHomeAfterMidnight(phone) {
  setSystemClock('2027-01-08T00:10');
  phone.dispatchOrThrow(refreshInspectionList());
  return phone.select(selectHome);
}

test('keeps open and closed inspections on Home after midnight', async () => {
  const phone = await createSyncedPhone();
  createClosedInspection(phone);
  createOpenInspection(phone);

  expect(showHomeAfterMidnight(phone)).toMatchObject({
    today: '2027-01-08',
    todayInspections: [],
    todayCases: 0,
    olderUnsentInspections: [{ state: 'open' }, { state: 'closed' }],
  });
});

test('shows a sent inspection on the day that it was started and the day that it ships', async () => {
  const phone = await createSyncedPhone();
  const { id } = createClosedInspection(phone, { shipDate: '2027-01-08' });
  await phone.dispatchOrThrow(sendResults());

  expect(phone.select(selectHome).todayInspections).toMatchObject([{ id }]);
  expect(showHomeAfterMidnight(phone).todayInspections).toMatchObject([{ id }]);
  expect(
    phone.dispatch(queryEarlierInspections({ offset: 0 })).inspections,
  ).toEqual([]);
});

test('moves older sent inspections to a paged list, latest shipping date first', async () => {
  const phone = await createSyncedPhone();
  const shipDates = Array.from({ length: 31 }, (_, index) =>
    addDays('2027-01-07', -index),
  );
  shipDates.forEach(shipDate => createClosedInspection(phone, { shipDate }));
  await phone.dispatchOrThrow(sendResults());

  const home = showHomeAfterMidnight(phone);
  const pages = [0, 30].map(offset =>
    phone.dispatch(queryEarlierInspections({ offset })),
  );

  expect(home).toMatchObject({
    todayInspections: [],
    olderUnsentInspections: [],
  });
  expect(pages.map(page => page.hasMore)).toEqual([true, false]);
  expect(
    pages.flatMap(page => page.inspections.map(card => card.shipDate)),
  ).toEqual(shipDates);
});
