import { getMouthSvg, type MouthTooth } from '@/artwork/mouth';
import { MOUTH_SIZE } from '@/artwork/mouthGeometry';
import { useTheme } from '@/theme/ThemeProvider';

import { Artwork } from '../ui/Artwork';

/** The mouth without animation or touch handling. */
export function MouthDrawing({ teeth, width }: { teeth: readonly MouthTooth[]; width: number }) {
  const { colorScheme } = useTheme();
  const height = (width * MOUTH_SIZE.height) / MOUTH_SIZE.width;
  return <Artwork svg={getMouthSvg(teeth, colorScheme)} width={width} height={height} />;
}
