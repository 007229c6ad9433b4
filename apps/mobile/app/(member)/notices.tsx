export { NoticesScreen as default } from '@/components/pages/home/NoticesScreen';
