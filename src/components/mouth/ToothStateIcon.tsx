import { getToothStateSvg } from '@/artwork/tooth';
import type { ToothState } from '@/domain/tooth';

import { Artwork } from '../ui/Artwork';

export function ToothStateIcon({ state, size }: { state: ToothState; size: number }) {
  return <Artwork svg={getToothStateSvg(state)} width={size} />;
}
