export { ForgotPassword as default } from '@/components/auth/ForgotPassword';
