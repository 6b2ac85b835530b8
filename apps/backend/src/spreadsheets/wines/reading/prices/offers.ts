import type { Currency, DraftPour } from "@decivino/validators";
import type { Price } from "./price-text";
import type { ListedCurrency } from "./price-tokens";
import { isGlassSize, omitRepeatedSizes, type Size } from "./volume";

/** Prices, and the sizes that are printed with them or above them. The counts can differ. */
type PriceGroup = { prices: Price[]; sizes: Size[]; headerSizes: Size[] };

/** `candidateSizes` are the sizes among which the source does not choose. */
export type Offer = Price & { size: Size; candidateSizes?: Size[]; isSizeInherited?: boolean };

export type GlassOffer = DraftPour & { isUncertain: boolean };

/** Between the usual prices of a glass and a bottle, for a list that does not show its own. */
const DEFAULT_THRESHOLD_MINOR: Record<ListedCurrency, number> = {
  CZK: 20_000,
  PLN: 5000,
  EUR: 1600,
  unsupported: 2200,
};
/** A price that many times the lowest of its wine is not for a glass. */
export const MIN_BOTTLE_PRICE_RATIO = 2.8;
/** A price of at least this share of the bottle's is for a carafe. */
const MIN_CARAFE_SHARE = 0.41;
/** About the square root of the usual ratio between the prices of a bottle and a glass. */
const THRESHOLD_RATIO = 2.3;
/** Within this factor of the threshold, a price can be for either. */
const UNCERTAINTY_RATIO = 1.25;

export function calculateMedian(values: number[]): number | undefined {
  return [...values].sort((left, right) => left - right)[Math.floor((values.length - 1) / 2)];
}

export function pairSizesWithPrices({ prices, sizes, headerSizes }: PriceGroup): Offer[] {
  const amounts = prices.filter(({ isPlaceholder }) => !isPlaceholder);
  const [headerGlass, otherHeaderGlass] = headerSizes.filter(isGlassSize);
  // `Glass 5.50` under the heading `Wines by the glass, 125 ml`.
  const ownSizes = sizes.map((size) =>
    size.container === "glass" && !otherHeaderGlass ? { ...headerGlass, ...size } : size,
  );
  const distinctSizes = omitRepeatedSizes(ownSizes);
  const inheritedSizes = distinctSizes.some(isGlassSize) ? [] : headerSizes;
  for (const candidates of [ownSizes, distinctSizes, inheritedSizes]) {
    const alignedPrices = [prices, amounts].find(({ length }) => length === candidates.length);
    if (!alignedPrices) continue;
    const isSizeInherited = candidates === inheritedSizes;
    return alignedPrices
      .map((price, index) => ({ size: candidates[index] ?? {}, isSizeInherited, ...price }))
      .filter(({ isPlaceholder }) => !isPlaceholder);
  }
  const candidateSizes = omitRepeatedSizes([...distinctSizes, ...inheritedSizes]);
  return amounts.map((price) => ({ size: {}, candidateSizes, ...price }));
}

function findLowestPrice(offers: Offer[]): number {
  return offers.reduce(
    (lowest, { priceMinor }) => Math.min(lowest, priceMinor || Infinity),
    Infinity,
  );
}

/** Returns the price above which an offer of unknown size is more likely a bottle than a glass. */
export function estimateBottleThreshold(
  offersByWine: Offer[][],
  defaultCurrency: Currency,
): number {
  const currency = offersByWine.flat().find((offer) => offer.currency)?.currency ?? defaultCurrency;
  const glassPrices = offersByWine.flatMap((offers) => {
    const lowestPrice = findLowestPrice(offers);
    const hasGlass = offers.some(
      ({ size, priceMinor, isSizeInherited }) =>
        (offers.length > 1 ||
          !isSizeInherited ||
          lowestPrice < 2 * DEFAULT_THRESHOLD_MINOR[currency]) &&
        (isGlassSize(size) ?? (priceMinor ?? 0) >= MIN_BOTTLE_PRICE_RATIO * lowestPrice),
    );
    return hasGlass && lowestPrice < Infinity ? lowestPrice : [];
  });
  const medianPrice = calculateMedian(glassPrices);
  return medianPrice ? medianPrice * THRESHOLD_RATIO : DEFAULT_THRESHOLD_MINOR[currency];
}

/** Omits bottles and carafes. Prices without a size are told apart by their amounts. */
export function selectGlassOffers(offers: Offer[], bottleThreshold: number): GlassOffer[] {
  const lowestPrice = findLowestPrice(offers);
  const isBottlePrice = ({ priceMinor }: Offer): boolean =>
    (priceMinor ?? 0) >= MIN_BOTTLE_PRICE_RATIO * lowestPrice;
  const relativePrice =
    offers.some(isBottlePrice) || lowestPrice === Infinity ? 0 : lowestPrice / bottleThreshold;

  const unsizedOffers = offers
    .filter(({ size }) => isGlassSize(size) === undefined)
    .sort((left, right) => (left.priceMinor ?? 0) - (right.priceMinor ?? 0));
  const candidateSizes = unsizedOffers[0]?.candidateSizes ?? [];
  const glassSizes = candidateSizes
    .filter(isGlassSize)
    .sort((left, right) => (left.volumeMl ?? 0) - (right.volumeMl ?? 0));
  const bottlePrice = unsizedOffers.findLast(isBottlePrice)?.priceMinor ?? Infinity;
  const minCarafePrice = Math.max(2 * lowestPrice, MIN_CARAFE_SHARE * bottlePrice);
  const unsizedGlasses =
    relativePrice > UNCERTAINTY_RATIO
      ? []
      : unsizedOffers.filter(
          (offer) => !isBottlePrice(offer) && (offer.priceMinor ?? 0) < minCarafePrice,
        );
  const rankByOffer = new Map(unsizedGlasses.map((offer, rank) => [offer, rank]));

  return offers.flatMap((offer) => {
    if (isGlassSize(offer.size)) {
      // A list of bottles can follow the glasses without a heading of its own.
      const isUncertain = Boolean(offer.isSizeInherited) && relativePrice > UNCERTAINTY_RATIO;
      return { priceMinor: offer.priceMinor, glassMl: offer.size.volumeMl ?? null, isUncertain };
    }
    const rank = rankByOffer.get(offer);
    if (rank === undefined) return [];
    const size = glassSizes.length === unsizedGlasses.length ? glassSizes[rank] : undefined;
    return {
      priceMinor: offer.priceMinor,
      glassMl: size?.volumeMl ?? null,
      isUncertain: relativePrice > 1 / UNCERTAINTY_RATIO,
    };
  });
}
