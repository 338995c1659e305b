import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/appDriver';
import { openTab, syncMasters } from '../support/appSteps';
import { setSystemClock } from '../support/systemClock';

test('check 1: after the first login and sync, Home has no inspections and shows the sync time', async () => {
  setSystemClock('2027-01-07T05:00');
  const app = await launchApp();

  await app.logIn();
  await syncMasters();
  await openTab('Home');

  expect(
    screen.getByText('No inspections yet. Sync masters, then start one.'),
  ).toBeOnTheScreen();
  expect(screen.queryAllByTestId('inspection-card')).toHaveLength(0);
  expect(screen.getByLabelText(/^Last sync: 5:0\d$/)).toBeOnTheScreen();
});
