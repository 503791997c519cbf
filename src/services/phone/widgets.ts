import { Directory, Paths } from 'expo-file-system';

import type { Widgets } from '../widgets';

export const phoneWidgets: Widgets = {
  getSharedDirectory: () => new Directory(Paths.document, 'widget').uri,
  async reloadWidgets() {},
};
