import { format } from 'node:util';

import { deleteTemporaryDirectories } from '../node/temporaryDirectory';
import { setTimeZone } from '../node/timeZone';

const consoleErrors: string[] = [];

beforeEach(() => {
  setTimeZone('UTC');
  // A test that expects an error replaces this implementation.
  jest.spyOn(console, 'error').mockImplementation((...values: unknown[]) => {
    consoleErrors.push(format(...values));
  });
});

afterEach(() => expect(consoleErrors.splice(0)).toEqual([]));

afterAll(deleteTemporaryDirectories);
