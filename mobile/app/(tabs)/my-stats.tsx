export { Stats as default } from '@/components/stats/Stats';
