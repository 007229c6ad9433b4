import { Banner } from '@/components/shared/Banner';
import { explainProblem } from '@/lib/explain';
import { useSession } from '@/lib/session';

/** Says why the server ended the session, if it did. */
export function SessionEndedBanner() {
  const endedBy = useSession((session) => session.endedBy);
  return <Banner tone="caution" message={endedBy && explainProblem(endedBy)} />;
}
