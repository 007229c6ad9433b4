export { ProofScreen as default } from '@/components/pages/proof/ProofScreen';
