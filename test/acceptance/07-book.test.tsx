import { pressButton } from '../actions/controlActions';
import { getRenderedPageTexts, renderKeepsakes } from '../actions/keepsakeActions';
import { CHILD_WITH_THREE_TEETH } from '../factories/seeds';

it('makes a book with a cover and a page for each of three lost teeth, in date order', async () => {
  const device = await renderKeepsakes('Book', {
    plan: 'lifetime',
    children: [CHILD_WITH_THREE_TEETH],
  });

  await pressButton('Save PDF');

  expect(getRenderedPageTexts(device)).toEqual([
    'Mila My Tooth Book January 2024 – May 2024',
    '1st tooth Lower left central incisor January 5, 2024 · 5 years, 9 months 1',
    '2nd tooth Lower right central incisor March 12, 2024 · 6 years 2',
    '3rd tooth Upper right central incisor May 20, 2024 · 6 years, 2 months 3',
  ]);
});
