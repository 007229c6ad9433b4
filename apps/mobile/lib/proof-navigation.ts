import type { Purpose } from '@wallet/contract';
import { router, type Href } from 'expo-router';

export const openProof = (purpose: Purpose): void => router.push(`/verify/${purpose}`);

/** Starts another act in place of the open one. The person's details stay as typed. */
export const switchProof = (purpose: Purpose): void => router.setParams({ purpose });

/** Returns to a screen that is behind the flow, or else puts it in the flow's place. */
export const leaveProofFor = (address: Href): void => router.dismissTo(address);
