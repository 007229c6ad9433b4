export { hasUnusedCoupon } from './owned';
export { addCouponProduct, withdrawCouponProduct } from './products';
export { mountCoupons } from './routes';
