export { ThreadScreen as default } from '@/components/pages/chat/ThreadScreen';
