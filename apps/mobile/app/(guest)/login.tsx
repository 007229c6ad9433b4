export { LogInScreen as default } from '@/components/pages/membership/LogInScreen';
