import type { StoreOffer, StoreProduct } from '../../../modules/store-billing/storeClient';
import { type Product, PRODUCT_IDS, type ProductId } from '../billing';

/** The ids in App Store Connect and in the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  yearly: 'app.toothfairyjournal.plus.yearly',
  lifetime: 'app.toothfairyjournal.plus.lifetime',
};

const DAYS_PER_UNIT: Record<string, number> = { D: 1, W: 7, M: 30, Y: 365 };

export interface ProductOffer {
  product: Product;
  offerToken: string | null;
}

/** Converts an ISO 8601 duration such as `P1W` or `P4W2D`. */
function countDays(period: string): number {
  return Array.from(period.matchAll(/(\d+)([DWMY])/g)).reduce(
    (dayCount, [, value, unit = '']) => dayCount + Number(value) * (DAYS_PER_UNIT[unit] ?? 0),
    0,
  );
}

/** An offer with a further discounted phase is left out, because the Paywall cannot state it. */
function isTrialOffer({ phases }: StoreOffer): boolean {
  return phases.length === 2 && phases[0]?.price === 0;
}

function selectOffer(id: ProductId, storeProduct: StoreProduct): ProductOffer | null {
  const { offers, isEligibleForIntroOffer } = storeProduct;
  const trialOffer = isEligibleForIntroOffer ? offers.find(isTrialOffer) : undefined;
  const offer = trialOffer ?? offers.find(({ phases }) => phases.length === 1);
  const regularPhase = offer?.phases.at(-1);
  if (!offer || !regularPhase) return null;

  const trialPeriod = trialOffer?.phases[0]?.period;
  return {
    product: {
      id,
      formattedPrice: regularPhase.formattedPrice,
      trialDayCount: trialPeriod ? countDays(trialPeriod) : null,
    },
    offerToken: offer.token ?? null,
  };
}

/** Returns the offer to sell for each product: its free trial if eligible, else its regular price. */
export function selectOffers(storeProducts: StoreProduct[]): ProductOffer[] {
  return PRODUCT_IDS.flatMap((id) => {
    const storeProduct = storeProducts.find(({ productId }) => productId === STORE_PRODUCT_IDS[id]);
    return (storeProduct && selectOffer(id, storeProduct)) ?? [];
  });
}
