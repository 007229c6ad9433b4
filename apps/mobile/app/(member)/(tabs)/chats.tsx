export { ChatsScreen as default } from '@/components/pages/chat/ChatsScreen';
