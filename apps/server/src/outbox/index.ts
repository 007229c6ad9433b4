export { mountOutbox } from './jobs';
export { queueMail } from './mail';
export { queueText, withdrawText } from './texts';
