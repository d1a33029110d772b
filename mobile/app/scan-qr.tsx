export { ScanQr as default } from '@/components/join/ScanQr';
