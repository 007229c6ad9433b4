import { useMutation } from '@tanstack/react-query';
import type { Message } from '@wallet/contract';

import { declineRequest, withdrawRequest } from '@/services/cards.service';

import type { CardSheetState } from './use-card-sheet';

/** Withdraws the member's own request or declines the other person's. Neither takes a PIN. */
export const useRequestEnding = ({ id, mine }: Message, { onDone, onRefused }: CardSheetState) =>
  useMutation({
    mutationFn: () => (mine ? withdrawRequest(id) : declineRequest(id)),
    onSuccess: onDone,
    onError: onRefused,
  });
