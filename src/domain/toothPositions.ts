/** Clockwise around the chart from the upper right second molar, which is Universal's A to T. */
export const TOOTH_POSITIONS = [
  'upperRightSecondMolar',
  'upperRightFirstMolar',
  'upperRightCanine',
  'upperRightLateralIncisor',
  'upperRightCentralIncisor',
  'upperLeftCentralIncisor',
  'upperLeftLateralIncisor',
  'upperLeftCanine',
  'upperLeftFirstMolar',
  'upperLeftSecondMolar',
  'lowerLeftSecondMolar',
  'lowerLeftFirstMolar',
  'lowerLeftCanine',
  'lowerLeftLateralIncisor',
  'lowerLeftCentralIncisor',
  'lowerRightCentralIncisor',
  'lowerRightLateralIncisor',
  'lowerRightCanine',
  'lowerRightFirstMolar',
  'lowerRightSecondMolar',
] as const;

export type ToothPosition = (typeof TOOTH_POSITIONS)[number];

export const TOOTH_COUNT = TOOTH_POSITIONS.length;

export function comparePositions(first: ToothPosition, second: ToothPosition): number {
  return TOOTH_POSITIONS.indexOf(first) - TOOTH_POSITIONS.indexOf(second);
}
