export { ProductScreen as default } from '@/components/pages/shop/ProductScreen';
