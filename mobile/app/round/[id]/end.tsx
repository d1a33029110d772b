export { EndScreen as default } from '@/components/money/EndScreen';
