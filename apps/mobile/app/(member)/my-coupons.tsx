export { MyCouponsScreen as default } from '@/components/pages/shop/MyCouponsScreen';
