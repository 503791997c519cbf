import { arrangePhotos, type PhotoSlot } from './photoLayout';

const CASES = [1, 2, 3, 4].flatMap((photoCount) =>
  [150, 399, 400, 640].map((height) => ({ photoCount, height })),
);

function isOverlapping(first: PhotoSlot, second: PhotoSlot): boolean {
  return (
    Math.max(first.x, second.x) < Math.min(first.x + first.width, second.x + second.width) &&
    Math.max(first.y, second.y) < Math.min(first.y + first.height, second.y + second.height)
  );
}

describe.each(CASES)(
  '$photoCount photos in an area of height $height',
  ({ photoCount, height }) => {
    const photos = Array.from({ length: photoCount }, () => ({ width: 2048, height: 1536 }));
    const slots = arrangePhotos(photos, { width: 650, height });

    it('each get a slot inside the area', () => {
      const innerSlots = slots.filter(
        (slot) =>
          slot.x >= 0 &&
          slot.y >= 0 &&
          slot.x + slot.width <= 650 &&
          slot.y + slot.height <= height,
      );

      expect(innerSlots).toHaveLength(photoCount);
    });

    it('do not overlap', () => {
      expect(
        slots.filter((slot) => slots.some((other) => other !== slot && isOverlapping(slot, other))),
      ).toEqual([]);
    });
  },
);

it('centres a single portrait photo without cropping it', () => {
  expect(arrangePhotos([{ width: 1536, height: 2048 }], { width: 650, height: 600 })).toEqual([
    { x: 100, y: 0, width: 450, height: 600 },
  ]);
});
