import type { ToothPosition } from './toothPositions';

export const NUMBERINGS = ['universal', 'palmer', 'fdi'] as const;
export type Numbering = (typeof NUMBERINGS)[number];

type NumberTable = Record<ToothPosition, Record<Numbering, string>>;

const MILK_TOOTH_NUMBERS: NumberTable = {
  upperRightSecondMolar: { universal: 'A', palmer: 'URE', fdi: '55' },
  upperRightFirstMolar: { universal: 'B', palmer: 'URD', fdi: '54' },
  upperRightCanine: { universal: 'C', palmer: 'URC', fdi: '53' },
  upperRightLateralIncisor: { universal: 'D', palmer: 'URB', fdi: '52' },
  upperRightCentralIncisor: { universal: 'E', palmer: 'URA', fdi: '51' },
  upperLeftCentralIncisor: { universal: 'F', palmer: 'ULA', fdi: '61' },
  upperLeftLateralIncisor: { universal: 'G', palmer: 'ULB', fdi: '62' },
  upperLeftCanine: { universal: 'H', palmer: 'ULC', fdi: '63' },
  upperLeftFirstMolar: { universal: 'I', palmer: 'ULD', fdi: '64' },
  upperLeftSecondMolar: { universal: 'J', palmer: 'ULE', fdi: '65' },
  lowerLeftSecondMolar: { universal: 'K', palmer: 'LLE', fdi: '75' },
  lowerLeftFirstMolar: { universal: 'L', palmer: 'LLD', fdi: '74' },
  lowerLeftCanine: { universal: 'M', palmer: 'LLC', fdi: '73' },
  lowerLeftLateralIncisor: { universal: 'N', palmer: 'LLB', fdi: '72' },
  lowerLeftCentralIncisor: { universal: 'O', palmer: 'LLA', fdi: '71' },
  lowerRightCentralIncisor: { universal: 'P', palmer: 'LRA', fdi: '81' },
  lowerRightLateralIncisor: { universal: 'Q', palmer: 'LRB', fdi: '82' },
  lowerRightCanine: { universal: 'R', palmer: 'LRC', fdi: '83' },
  lowerRightFirstMolar: { universal: 'S', palmer: 'LRD', fdi: '84' },
  lowerRightSecondMolar: { universal: 'T', palmer: 'LRE', fdi: '85' },
};

const SUCCESSOR_NUMBERS: NumberTable = {
  upperRightSecondMolar: { universal: '4', palmer: 'UR5', fdi: '15' },
  upperRightFirstMolar: { universal: '5', palmer: 'UR4', fdi: '14' },
  upperRightCanine: { universal: '6', palmer: 'UR3', fdi: '13' },
  upperRightLateralIncisor: { universal: '7', palmer: 'UR2', fdi: '12' },
  upperRightCentralIncisor: { universal: '8', palmer: 'UR1', fdi: '11' },
  upperLeftCentralIncisor: { universal: '9', palmer: 'UL1', fdi: '21' },
  upperLeftLateralIncisor: { universal: '10', palmer: 'UL2', fdi: '22' },
  upperLeftCanine: { universal: '11', palmer: 'UL3', fdi: '23' },
  upperLeftFirstMolar: { universal: '12', palmer: 'UL4', fdi: '24' },
  upperLeftSecondMolar: { universal: '13', palmer: 'UL5', fdi: '25' },
  lowerLeftSecondMolar: { universal: '20', palmer: 'LL5', fdi: '35' },
  lowerLeftFirstMolar: { universal: '21', palmer: 'LL4', fdi: '34' },
  lowerLeftCanine: { universal: '22', palmer: 'LL3', fdi: '33' },
  lowerLeftLateralIncisor: { universal: '23', palmer: 'LL2', fdi: '32' },
  lowerLeftCentralIncisor: { universal: '24', palmer: 'LL1', fdi: '31' },
  lowerRightCentralIncisor: { universal: '25', palmer: 'LR1', fdi: '41' },
  lowerRightLateralIncisor: { universal: '26', palmer: 'LR2', fdi: '42' },
  lowerRightCanine: { universal: '27', palmer: 'LR3', fdi: '43' },
  lowerRightFirstMolar: { universal: '28', palmer: 'LR4', fdi: '44' },
  lowerRightSecondMolar: { universal: '29', palmer: 'LR5', fdi: '45' },
};

export function getToothNumber(position: ToothPosition, numbering: Numbering): string {
  return MILK_TOOTH_NUMBERS[position][numbering];
}

/** Returns the number of the adult tooth that replaces the milk tooth at `position`. */
export function getSuccessorNumber(position: ToothPosition, numbering: Numbering): string {
  return SUCCESSOR_NUMBERS[position][numbering];
}
