import { TOOTH_POSITIONS } from '@/domain/toothPositions';

import { findNearestTooth, MOUTH_SIZE, TOOTH_PLACEMENTS } from './mouthGeometry';

it.each(TOOTH_POSITIONS)('gives %s a round target 44 units across', (position) => {
  const { x, y } = TOOTH_PLACEMENTS[position];
  const edgePoints = Array.from({ length: 36 }, (_, index) => {
    const angle = (index * Math.PI) / 18;
    return { x: x + 22 * Math.cos(angle), y: y + 22 * Math.sin(angle) };
  });

  expect(new Set(edgePoints.map(findNearestTooth))).toEqual(new Set([position]));
});

it('selects no tooth in the middle of the mouth', () => {
  expect(findNearestTooth({ x: MOUTH_SIZE.width / 2, y: MOUTH_SIZE.height / 2 })).toBeNull();
});

it('draws the child’s right on the left of the screen', () => {
  const leftPositions = TOOTH_POSITIONS.filter(
    (position) => TOOTH_PLACEMENTS[position].x < MOUTH_SIZE.width / 2,
  );

  expect(leftPositions).toEqual(TOOTH_POSITIONS.filter((position) => position.includes('Right')));
});
