export { WelcomeScreen as default } from '@/components/pages/membership/WelcomeScreen';
