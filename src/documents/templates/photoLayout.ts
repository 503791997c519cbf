import type { Size } from '@/domain/paper';

/** A rectangle in CSS pixels, relative to the page's photo area. The photo is cropped to fill it. */
export interface PhotoSlot {
  x: number;
  y: number;
  width: number;
  height: number;
}

const GAP = 14;
const PORTRAIT_RATIO = 3 / 4;
const LANDSCAPE_RATIO = 3 / 2;
const MAX_GRID_RATIO = 6 / 5;
/** Below this area height, two rows would crop away most of each photo. */
const MIN_GRID_HEIGHT = 400;

/** A single photo is not cropped, unless it is narrower than 3:4 or wider than 3:2. */
function arrangeSingle(photo: Size, area: Size): PhotoSlot[] {
  const ratio = Math.min(Math.max(photo.width / photo.height, PORTRAIT_RATIO), LANDSCAPE_RATIO);
  const width = Math.min(area.width, area.height * ratio);
  const height = Math.min(area.height, width / ratio);
  return [{ x: (area.width - width) / 2, y: (area.height - height) / 2, width, height }];
}

/** Where the area is higher than the photos, they step down from left to right. */
function arrangeRow(photoCount: number, area: Size): PhotoSlot[] {
  const gapWidth = GAP * (photoCount - 1);
  const width = Math.min((area.width - gapWidth) / photoCount, area.height);
  const height = Math.min(area.height, width / PORTRAIT_RATIO);
  const left = (area.width - gapWidth - width * photoCount) / 2;
  return Array.from({ length: photoCount }, (_, index) => ({
    x: left + index * (width + GAP),
    y: ((area.height - height) * index) / (photoCount - 1),
    width,
    height,
  }));
}

function arrangeThree(area: Size): PhotoSlot[] {
  const width = Math.round(area.width * 0.35);
  const height = (area.height - GAP) / 2;
  const x = area.width - width;
  return [
    { x: 0, y: 0, width: x - GAP, height: area.height },
    { x, y: 0, width, height },
    { x, y: height + GAP, width, height },
  ];
}

function arrangeFour(area: Size): PhotoSlot[] {
  const height = (area.height - GAP) / 2;
  const width = Math.min((area.width - GAP) / 2, height * MAX_GRID_RATIO);
  const left = (area.width - GAP) / 2 - width;
  return [0, height + GAP].flatMap((y) =>
    [left, left + width + GAP].map((x) => ({ x, y, width, height })),
  );
}

/** Returns a slot for each of up to four `photos`. */
export function arrangePhotos(photos: readonly Size[], area: Size): PhotoSlot[] {
  const [firstPhoto] = photos;
  if (!firstPhoto) return [];
  if (photos.length === 1) return arrangeSingle(firstPhoto, area);
  if (photos.length === 2 || area.height < MIN_GRID_HEIGHT) return arrangeRow(photos.length, area);
  return photos.length === 3 ? arrangeThree(area) : arrangeFour(area);
}
