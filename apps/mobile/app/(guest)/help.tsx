export { HelpScreen as default } from '@/components/pages/membership/HelpScreen';
