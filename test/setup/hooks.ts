import { format } from 'node:util';

import { deleteTemporaryDirectories } from '../temporaryDirectory';
import { setTimeZone } from '../timeZone';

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
