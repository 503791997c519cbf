import { deleteTemporaryDirectories } from '../temporaryDirectory';
import { setTimeZone } from '../timeZone';

beforeEach(() => setTimeZone('UTC'));

afterAll(deleteTemporaryDirectories);
