import { useMutation } from '@tanstack/react-query';
import { parsePhone, phoneField, shape } from '@wallet/contract';
import { useWatch } from 'react-hook-form';

import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { pickContactNumbers } from '@/lib/contacts';
import { tidyPhone } from '@/lib/typing';

import { usePersonAtNumber } from './use-person-at-number';

const schema = shape({ phone: phoneField().required() });

/** A number that is typed, pasted or picked, and who has it as soon as it is whole. */
export function useNumberSearch() {
  const form = useCheckedForm(schema, { phone: '' });
  const typed = useWatch({ control: form.control, name: 'phone' });
  const parsed = parsePhone(typed);
  const found = usePersonAtNumber(parsed.ok ? parsed.value : undefined);

  const contact = useMutation({
    async mutationFn() {
      const numbers = await pickContactNumbers();
      if (!Array.isArray(numbers)) return numbers;
      const mobile = numbers.find((number) => parsePhone(number).ok);
      form.reset({ phone: tidyPhone(mobile ?? '') }, { keepDefaultValues: true });
      return mobile ? 'picked' : 'noMobile';
    },
  });
  const outcome = contact.isError ? 'refused' : contact.data;

  return {
    form,
    found: parsed.ok ? found : undefined,
    unfinished: typed !== '' && !parsed.ok,
    pickContact: () => contact.mutate(),
    contactProblem: outcome === 'refused' || outcome === 'noMobile' ? outcome : undefined,
  } as const;
}
