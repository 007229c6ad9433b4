export { NewSplitScreen as default } from '@/components/pages/split/NewSplitScreen';
