export { SettlementScreen as default } from '@/components/money/SettlementScreen';
