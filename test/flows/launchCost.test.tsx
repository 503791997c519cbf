import { screen } from '@testing-library/react-native';

import { launchApp } from '@test/renderApp';
import { createTestDevice } from '@test/testDevice';

import { createChildWithIncisor } from '../factories/seeds';

const mockEvaluatedModules: string[] = [];

jest.mock('jszip', () => mockEvaluatedModules.push('jszip'));
jest.mock('react-native-view-shot', () => mockEvaluatedModules.push('react-native-view-shot'));
jest.mock('@/documents/composeKeepsake', () => mockEvaluatedModules.push('composeKeepsake'));

const CHART_TEXT = '1 lost, 19 to go';

function createDevice() {
  return createTestDevice({
    plan: 'lifetime',
    children: [createChildWithIncisor({ lostDate: '2024-06-01', photoCount: 3 })],
  });
}

/** Wraps `target`, so that `calls` receives the first argument of each call before the Chart shows. */
function recordEarlyCalls<Target extends object>(target: Target, calls: unknown[]): Target {
  return new Proxy(target, {
    get(_target, property) {
      const member: unknown = Reflect.get(target, property);
      if (typeof member !== 'function') return member;
      return (...parameters: unknown[]): unknown => {
        if (!screen.queryByText(CHART_TEXT)) calls.push(parameters[0]);
        return member.apply(target, parameters);
      };
    },
  });
}

it('executes at most 10 SQL statements before the Chart', async () => {
  const device = await createDevice();
  const statements: unknown[] = [];
  const openConnection = async () =>
    recordEarlyCalls(await device.databaseFile.openConnection(), statements);

  await launchApp({ ...device, databaseFile: { ...device.databaseFile, openConnection } });

  expect(statements).toContain('PRAGMA user_version');
  expect(statements.length).toBeLessThanOrEqual(10);
});

it('touches no file before the Chart', async () => {
  const device = await createDevice();
  const fileUris: unknown[] = [];

  await launchApp({
    ...device,
    files: recordEarlyCalls(device.files, fileUris),
    imageEncoder: recordEarlyCalls(device.imageEncoder, fileUris),
  });

  expect(fileUris).toEqual([]);
});

it('shows the Chart while the billing query is pending', async () => {
  const device = await createDevice();
  device.billing.setOptions({ connection: 'slow' });

  await launchApp(device);

  expect(screen.getByText(CHART_TEXT)).toBeOnTheScreen();
});

it('evaluates no ZIP or print module', async () => {
  await launchApp(await createDevice());

  expect(mockEvaluatedModules).toEqual([]);
});
