export { LockServiceScreen as default } from '@/components/pages/more/LockServiceScreen';
