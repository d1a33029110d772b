export { Lobby as default } from '@/components/lobby/Lobby';
