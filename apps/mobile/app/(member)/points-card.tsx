export { PointsCardScreen as default } from '@/components/pages/pay/PointsCardScreen';
