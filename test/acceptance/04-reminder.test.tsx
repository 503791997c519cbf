import { renderApp } from '@test/renderApp';

import { recordLostTooth, undoToothLoss } from '../actions/toothActions';
import { INCISOR } from '../factories/seeds';

async function recordLossInAfternoon() {
  const device = await renderApp({ now: '2024-06-15T15:00' });
  await recordLostTooth(INCISOR);
  return device;
}

describe('a tooth that is marked lost today at 15:00', () => {
  it('fires no notification before 20:00', async () => {
    const { notifier } = await recordLossInAfternoon();

    jest.setSystemTime(new Date('2024-06-15T19:59:59'));

    expect(notifier.getFiredNotifications()).toEqual([]);
  });

  it('fires a notification at 20:00', async () => {
    const { notifier } = await recordLossInAfternoon();

    jest.setSystemTime(new Date('2024-06-15T20:00'));

    expect(notifier.getFiredNotifications()).toMatchObject([{ title: 'Tonight is tooth night' }]);
  });

  it('fires no notification when the loss is undone first', async () => {
    const { notifier } = await recordLossInAfternoon();

    await undoToothLoss(INCISOR);
    jest.setSystemTime(new Date('2024-06-15T20:00'));

    expect(notifier.getFiredNotifications()).toEqual([]);
  });
});
