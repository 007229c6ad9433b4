export type { Line, LineChange } from './carrier/lines';
export type { Till, WalletLink } from './context';
export type { ReceivedMail } from './mail';
export type { ModeChange } from './modes';
export type { Credit } from './points';
export type { Callback, Charge } from './provider';
export { createSandbox, type Sandbox } from './sandbox';
export { SandboxStore } from './store';
export type { ReceivedText } from './texts/inbox';
