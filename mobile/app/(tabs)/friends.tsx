export { Friends as default } from '@/components/friends/Friends';
