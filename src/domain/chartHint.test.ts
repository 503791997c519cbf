import { createLostFields, createTeeth } from '@test/factories/rows';

import { getChartHint } from './chartHint';

const TODAY = '2024-06-15';

it('puts tooth night before a loose tooth', () => {
  const teeth = createTeeth({
    upperRightCanine: { state: 'loose', looseDate: '2024-06-01' },
    lowerLeftCanine: createLostFields(TODAY),
  });

  expect(getChartHint(teeth, TODAY)).toMatchObject({
    type: 'toothNight',
    tooth: { position: 'lowerLeftCanine' },
  });
});

it('has no tooth night for an approximate date', () => {
  const teeth = createTeeth({
    lowerLeftCanine: createLostFields(TODAY, { isLostDateApproximate: true }),
  });

  expect(getChartHint(teeth, TODAY).type).toBe('next');
});

it('names the tooth that has been loose the longest', () => {
  const teeth = createTeeth({
    upperRightCanine: { state: 'loose', looseDate: '2024-06-14' },
    lowerLeftCanine: { state: 'loose', looseDate: '2024-06-09' },
  });

  expect(getChartHint(teeth, TODAY)).toMatchObject({
    looseCount: 2,
    dayCount: 6,
    tooth: { position: 'lowerLeftCanine' },
  });
});

it('suggests the other lower central incisor after the first', () => {
  const teeth = createTeeth({ lowerLeftCentralIncisor: createLostFields('2024-01-01') });

  expect(getChartHint(teeth, TODAY)).toMatchObject({
    tooth: { position: 'lowerRightCentralIncisor' },
    pairedTooth: undefined,
  });
});

it('suggests both upper central incisors after the lower ones', () => {
  const teeth = createTeeth({
    lowerLeftCentralIncisor: createLostFields('2024-01-01'),
    lowerRightCentralIncisor: createLostFields('2024-02-01'),
  });

  expect(getChartHint(teeth, TODAY)).toMatchObject({
    tooth: { position: 'upperRightCentralIncisor' },
    pairedTooth: { position: 'upperLeftCentralIncisor' },
  });
});
