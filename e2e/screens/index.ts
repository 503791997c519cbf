import type { ScreenScenario } from '../screenScenario';
import * as backup from './backup';
import * as keepsakes from './keepsakes';
import * as paywall from './paywall';
import * as settings from './settings';
import * as teeth from './teeth';
import * as widgets from './widgets';

export const SCREEN_SCENARIOS: Record<string, ScreenScenario> = {
  ...teeth,
  ...settings,
  ...paywall,
  ...keepsakes,
  ...backup,
  ...widgets,
};
