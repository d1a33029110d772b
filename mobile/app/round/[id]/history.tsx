// Who changed what in this round.
export { RoundHistory as default } from '@/components/round/RoundHistory';
