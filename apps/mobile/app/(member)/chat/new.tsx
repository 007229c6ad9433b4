export { NewChatScreen as default } from '@/components/pages/chat/NewChatScreen';
