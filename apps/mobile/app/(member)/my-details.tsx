export { MyDetailsScreen as default } from '@/components/pages/more/MyDetailsScreen';
