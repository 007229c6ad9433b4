export { HomeScreen as default } from '@/components/pages/home/HomeScreen';
