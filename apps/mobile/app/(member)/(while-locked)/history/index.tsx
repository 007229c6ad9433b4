export { HistoryScreen as default } from '@/components/pages/history/HistoryScreen';
