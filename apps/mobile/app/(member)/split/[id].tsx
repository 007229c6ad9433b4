export { SplitTrackerScreen as default } from '@/components/pages/split/SplitTrackerScreen';
