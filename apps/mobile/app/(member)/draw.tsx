export { DrawScreen as default } from '@/components/pages/draw/DrawScreen';
