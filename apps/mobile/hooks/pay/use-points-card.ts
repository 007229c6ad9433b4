import { useQuery } from '@tanstack/react-query';
import { routes, type PointsCard } from '@wallet/contract';

import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { queryClient } from '@/lib/query-client';
import { linkPointsCard, readPointsCard, unlinkPointsCard } from '@/services/pay.service';

const queryKey = ['points-card'];
const show = (card: PointsCard) => queryClient.setQueryData(queryKey, card);

export const usePointsCard = () => useQuery({ queryKey, queryFn: readPointsCard });

export async function removePointsCard(): Promise<void> {
  await unlinkPointsCard();
  show({ last4: null });
}

export function usePointsCardForm() {
  const form = useCheckedForm(routes.linkPointsCard.body, { number: '' });
  return { form, link: form.submit(async ({ number }) => show(await linkPointsCard(number))) };
}
