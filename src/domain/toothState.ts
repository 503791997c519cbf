import { trimToNull } from './text';
import { INITIAL_TOOTH_FIELDS, isLostState, type ToothFields, type ToothState } from './tooth';

// A saved loss is left only through `undoToothState`, because that deletes photos and gifts.
const SAVABLE_STATES: Record<ToothState, readonly ToothState[]> = {
  in: ['in', 'loose', 'lost'],
  loose: ['in', 'loose', 'lost'],
  lost: ['lost', 'adultErupted'],
  adultErupted: ['lost', 'adultErupted'],
};

export function canSaveState(savedState: ToothState, nextState: ToothState): boolean {
  return SAVABLE_STATES[savedState].includes(nextState);
}

/** Returns the state that the tooth had before its current one. */
function getPreviousState({ state, looseDate }: ToothFields): ToothState {
  if (state === 'adultErupted') return 'lost';
  return state === 'lost' && looseDate ? 'loose' : 'in';
}

/** Returns only the tooth fields of `fields`, with those that its state cannot have cleared. */
export function normalizeToothFields(fields: ToothFields): ToothFields {
  const { state } = fields;
  const looseDate = state === 'in' ? null : fields.looseDate;
  if (!isLostState(state)) return { ...INITIAL_TOOTH_FIELDS, state, looseDate };
  return {
    state,
    looseDate,
    lostDate: fields.lostDate,
    isLostDateApproximate: fields.isLostDateApproximate,
    adultEruptedDate: state === 'adultErupted' ? fields.adultEruptedDate : null,
    story: trimToNull(fields.story),
    reminderOverrideAt: fields.isLostDateApproximate ? null : fields.reminderOverrideAt,
  };
}

/** Steps back one state and clears what belonged to the undone state. */
export function undoToothState(fields: ToothFields): ToothFields {
  return normalizeToothFields({ ...fields, state: getPreviousState(fields) });
}
