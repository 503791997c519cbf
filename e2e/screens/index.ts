import type { ScreenScenario } from '../screenScenario';
import * as backup from './backup';
import * as keepsakes from './keepsakes';
import * as launch from './launch';
import * as paywall from './paywall';
import * as reminders from './reminders';
import * as settings from './settings';
import * as teeth from './teeth';
import * as widgets from './widgets';

export const SCREEN_SCENARIOS: Record<string, ScreenScenario> = {
  ...teeth,
  ...launch,
  ...reminders,
  ...settings,
  ...paywall,
  ...keepsakes,
  ...backup,
  ...widgets,
};
