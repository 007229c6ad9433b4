import { refuse } from '../../platform/refusal';
import { inWords } from '../html/parts';
import { defineAct } from './act';

export const closeCase = defineAct({
  name: 'close_case',
  title: 'Close the case',
  explanation: 'This takes the case off the list and changes nothing else. Say how it ended.',
  async subject(find, id) {
    const row = (await find('cases', { id })) ?? refuse('not_found');
    return { row, name: inWords(row.kind), path: '/cases', memberId: row.memberId };
  },
  appliesTo: ({ closedAt }) => !closedAt,
  decide(step, { id, kind }) {
    step.update('cases', { id }, { closedAt: step.now });
    return inWords(kind);
  },
});
