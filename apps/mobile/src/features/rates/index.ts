export { PriceCard } from './PriceCard.tsx';
export { useRate } from './queries.ts';
