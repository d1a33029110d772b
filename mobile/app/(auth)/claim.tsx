export { Claim as default } from '@/components/auth/Claim';
