export { SourcesScreen as default } from '@/components/pages/topup/SourcesScreen';
