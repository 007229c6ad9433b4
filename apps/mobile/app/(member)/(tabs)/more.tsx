export { MoreScreen as default } from '@/components/pages/more/MoreScreen';
