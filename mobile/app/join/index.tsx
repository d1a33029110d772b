export { JoinByCode as default } from '@/components/join/JoinByCode';
