/** The count on the Chats tab. */
export const useChatsBadge = (): number => 0;
