export { Players as default } from '@/components/players/Players';
