import { selectSettings, updateSettings } from '../../src/store';
import { createLaunchedPhone } from './support/phoneBuilders';

test('keeps changed settings and the other defaults after a restart', async () => {
  const phone = await createLaunchedPhone();

  await Promise.all([
    phone.dispatchOrThrow(updateSettings({ defaultPaper: 'Letter' })),
    phone.dispatchOrThrow(updateSettings({ isScanSoundOn: false })),
  ]);
  await phone.restartApp();

  expect(phone.select(selectSettings)).toEqual({
    defaultPaper: 'Letter',
    isScanSoundOn: false,
    isCameraOnByDefault: true,
  });
});

test('reverts a setting that cannot be saved', async () => {
  const phone = await createLaunchedPhone();
  jest
    .spyOn(phone.adapters.settingsStorage, 'setItem')
    .mockRejectedValue(new Error('No space left on device'));

  const { failure } = await phone.dispatch(
    updateSettings({ defaultPaper: 'Letter' }),
  );

  expect(failure.code).toBe('storageFailed');
  expect(phone.select(selectSettings).defaultPaper).toBe('A4');
});
