import type { Purpose } from '@wallet/contract';
import { useEffect, type ComponentType } from 'react';

import { useProofFlow } from '@/hooks/proof/use-proof-flow';
import { useProofPurpose } from '@/hooks/proof/use-proof-purpose';
import { leaveProofFor } from '@/lib/proof-navigation';
import type { Step } from '@/lib/proof-steps';
import { useSignedIn } from '@/lib/session';

import { BriefingStep } from './BriefingStep';
import { CodeStep } from './CodeStep';
import { DoneStep } from './DoneStep';
import { EmailStep } from './EmailStep';
import { NewPasswordStep } from './NewPasswordStep';
import { NewPinStep } from './NewPinStep';
import { OpeningStep } from './OpeningStep';
import { PasswordStep } from './PasswordStep';
import { PersonStep } from './PersonStep';
import { PinStep } from './PinStep';
import type { StepProps } from './StepPage';
import { StopPage } from './StopPage';

const STEPS: Record<Step, ComponentType<StepProps>> = {
  briefing: BriefingStep,
  opening: OpeningStep,
  identity: PersonStep,
  code: CodeStep,
  guardian: PersonStep,
  guardianCode: CodeStep,
  password: PasswordStep,
  pin: PinStep,
  newPassword: NewPasswordStep,
  newPin: NewPinStep,
  email: EmailStep,
  done: DoneStep,
};

interface ActProps {
  purpose: Purpose;
}

function Act({ purpose }: ActProps) {
  const flow = useProofFlow(purpose);
  if (flow.stop) return <StopPage key={flow.stop.name} flow={flow} stop={flow.stop} />;
  const Question = STEPS[flow.step];
  return <Question key={flow.step} flow={flow} />;
}

/** Joining, every recovery and every security change: one flow, a question at a time. */
export function ProofScreen() {
  const purpose = useProofPurpose();
  const start = useSignedIn() ? '/' : '/welcome';
  useEffect(() => {
    if (!purpose) leaveProofFor(start);
  }, [purpose, start]);
  return purpose ? <Act key={purpose} purpose={purpose} /> : null;
}
