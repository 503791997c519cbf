import type { ToothPosition } from './toothPositions';

interface YearRange {
  min: number;
  max: number;
}

interface TypicalAges {
  /** When the milk tooth comes out. */
  loss: YearRange;
  /** When its adult successor comes in. */
  eruption: YearRange;
}

/** The ranges, in years of age, that paediatric dental practices publish. */
export const TYPICAL_AGES: Record<ToothPosition, TypicalAges> = {
  upperRightSecondMolar: { loss: { min: 10, max: 12 }, eruption: { min: 10, max: 12 } },
  upperRightFirstMolar: { loss: { min: 9, max: 11 }, eruption: { min: 10, max: 11 } },
  upperRightCanine: { loss: { min: 10, max: 12 }, eruption: { min: 11, max: 12 } },
  upperRightLateralIncisor: { loss: { min: 7, max: 8 }, eruption: { min: 8, max: 9 } },
  upperRightCentralIncisor: { loss: { min: 6, max: 7 }, eruption: { min: 7, max: 8 } },
  upperLeftCentralIncisor: { loss: { min: 6, max: 7 }, eruption: { min: 7, max: 8 } },
  upperLeftLateralIncisor: { loss: { min: 7, max: 8 }, eruption: { min: 8, max: 9 } },
  upperLeftCanine: { loss: { min: 10, max: 12 }, eruption: { min: 11, max: 12 } },
  upperLeftFirstMolar: { loss: { min: 9, max: 11 }, eruption: { min: 10, max: 11 } },
  upperLeftSecondMolar: { loss: { min: 10, max: 12 }, eruption: { min: 10, max: 12 } },
  lowerLeftSecondMolar: { loss: { min: 10, max: 12 }, eruption: { min: 11, max: 12 } },
  lowerLeftFirstMolar: { loss: { min: 9, max: 11 }, eruption: { min: 10, max: 12 } },
  lowerLeftCanine: { loss: { min: 9, max: 12 }, eruption: { min: 9, max: 10 } },
  lowerLeftLateralIncisor: { loss: { min: 7, max: 8 }, eruption: { min: 7, max: 8 } },
  lowerLeftCentralIncisor: { loss: { min: 6, max: 7 }, eruption: { min: 6, max: 7 } },
  lowerRightCentralIncisor: { loss: { min: 6, max: 7 }, eruption: { min: 6, max: 7 } },
  lowerRightLateralIncisor: { loss: { min: 7, max: 8 }, eruption: { min: 7, max: 8 } },
  lowerRightCanine: { loss: { min: 9, max: 12 }, eruption: { min: 9, max: 10 } },
  lowerRightFirstMolar: { loss: { min: 9, max: 11 }, eruption: { min: 10, max: 12 } },
  lowerRightSecondMolar: { loss: { min: 10, max: 12 }, eruption: { min: 11, max: 12 } },
};
