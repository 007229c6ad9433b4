export { ShopScreen as default } from '@/components/pages/shop/ShopScreen';
