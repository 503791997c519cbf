import { buildWidgetState } from '@/widgets/buildWidgetState';
import { findWidgetJournal } from '@/widgets/findWidgetJournal';
import { publishWidgetState } from '@/widgets/publishWidgetState';

import { isChangeOrActivation, type Listener } from './listener';
import { selectLocalization, selectToothCharacter } from './selectors';

export function createWidgetListener(): Listener {
  return {
    name: 'widgets',
    isTrigger: isChangeOrActivation,
    async runEffect({ database, services, getState }) {
      const state = getState();
      const widgetState = buildWidgetState({
        journal: await database.read((session) =>
          findWidgetJournal(session, state.settings.activeChildId),
        ),
        entitlement: state.entitlement,
        now: services.clock.getNow(),
        toothCharacter: selectToothCharacter(state),
        localization: selectLocalization(state),
      });
      await publishWidgetState(services, widgetState);
    },
  };
}
