import { getSuccessorNumber, getToothNumber } from './numbering';
import { TOOTH_POSITIONS } from './toothPositions';

it.each([
  ['universal', 'A B C D E F G H I J K L M N O P Q R S T'],
  ['fdi', '55 54 53 52 51 61 62 63 64 65 75 74 73 72 71 81 82 83 84 85'],
  ['palmer', 'URE URD URC URB URA ULA ULB ULC ULD ULE LLE LLD LLC LLB LLA LRA LRB LRC LRD LRE'],
] as const)('numbers the milk teeth clockwise in %s', (numbering, expectedNumbers) => {
  const numbers = TOOTH_POSITIONS.map((position) => getToothNumber(position, numbering));

  expect(numbers.join(' ')).toBe(expectedNumbers);
});

it.each([
  ['universal', '4 5 6 7 8 9 10 11 12 13 20 21 22 23 24 25 26 27 28 29'],
  ['fdi', '15 14 13 12 11 21 22 23 24 25 35 34 33 32 31 41 42 43 44 45'],
  ['palmer', 'UR5 UR4 UR3 UR2 UR1 UL1 UL2 UL3 UL4 UL5 LL5 LL4 LL3 LL2 LL1 LR1 LR2 LR3 LR4 LR5'],
] as const)('numbers their successors clockwise in %s', (numbering, expectedNumbers) => {
  const numbers = TOOTH_POSITIONS.map((position) => getSuccessorNumber(position, numbering));

  expect(numbers.join(' ')).toBe(expectedNumbers);
});
