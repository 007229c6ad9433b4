export { SplitsScreen as default } from '@/components/pages/split/SplitsScreen';
