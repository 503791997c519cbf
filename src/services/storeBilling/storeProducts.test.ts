import {
  LIFETIME_PRODUCT,
  REGULAR_OFFER,
  REGULAR_PHASE,
  TRIAL_PHASE,
  YEARLY_PRODUCT,
} from '@test/factories/storeRecords';

import { selectOffers } from './storeProducts';

const YEARLY_WITHOUT_TRIAL = {
  product: { id: 'yearly', formattedPrice: '10,99 €', trialDayCount: null },
  offerToken: 'regular-offer',
};

it('sells the trial, at the price that follows it, to an eligible account', () => {
  expect(selectOffers([YEARLY_PRODUCT])).toEqual([
    {
      product: { id: 'yearly', formattedPrice: '10,99 €', trialDayCount: 7 },
      offerToken: 'trial-offer',
    },
  ]);
});

it('offers no trial to an account that is not eligible', () => {
  const product = { ...YEARLY_PRODUCT, isEligibleForIntroOffer: false };

  expect(selectOffers([product])).toEqual([YEARLY_WITHOUT_TRIAL]);
});

it('offers no trial when the store lists none', () => {
  const product = { ...YEARLY_PRODUCT, offers: [REGULAR_OFFER] };

  expect(selectOffers([product])).toEqual([YEARLY_WITHOUT_TRIAL]);
});

it('does not present a discounted phase as a free trial', () => {
  const discountedOffer = { phases: [{ ...TRIAL_PHASE, price: 0.99 }, REGULAR_PHASE] };
  const product = { ...YEARLY_PRODUCT, offers: [discountedOffer, REGULAR_OFFER] };

  expect(selectOffers([product])).toEqual([YEARLY_WITHOUT_TRIAL]);
});

it.each([
  ['P7D', 7],
  ['P2W', 14],
  ['P4W2D', 30],
])('reads a trial period of %s as %i days', (period, expectedDayCount) => {
  const offers = [{ phases: [{ ...TRIAL_PHASE, period }, REGULAR_PHASE] }];

  const [offer] = selectOffers([{ ...YEARLY_PRODUCT, offers }]);

  expect(offer?.product.trialDayCount).toBe(expectedDayCount);
});

it('lists Yearly before Lifetime, whatever order the store uses', () => {
  const offers = selectOffers([LIFETIME_PRODUCT, YEARLY_PRODUCT]);

  expect(offers.map(({ product }) => product.id)).toEqual(['yearly', 'lifetime']);
});
