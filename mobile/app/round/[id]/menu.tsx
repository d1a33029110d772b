// Everything about a round that is not entering scores.
export { RoundMenu as default } from '@/components/round/RoundMenu';
