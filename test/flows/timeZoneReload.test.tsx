import { reloadAppAsync } from 'expo';
import * as Localization from 'expo-localization';

import { renderApp, returnToForeground } from '@test/renderApp';

import { pressButton } from '../actions/controlActions';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), reloadAppAsync: jest.fn() }));

const [launchCalendar] = Localization.getCalendars();
const getCalendars = jest.spyOn(Localization, 'getCalendars');

async function returnInTimeZone(timeZone: string | null) {
  getCalendars.mockReturnValue([{ ...launchCalendar, timeZone }]);
  await returnToForeground();
}

beforeEach(async () => {
  jest.mocked(reloadAppAsync).mockClear();
  getCalendars.mockReturnValue([launchCalendar]);
  await renderApp({ initialUrl: '/children' });
});

it('does not reload in the same time zone', async () => {
  await returnInTimeZone(launchCalendar.timeZone);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('reloads on return in another time zone', async () => {
  await returnInTimeZone('Asia/Tokyo');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('defers the reload until an open form has closed', async () => {
  await pressButton('Edit Mila');

  await returnInTimeZone('Asia/Tokyo');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await pressButton('Close');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
