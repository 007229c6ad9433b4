export { hashPassword } from './hashing';
export * from './operator-acts';
export { checkPassword } from './passwords';
export { readProfile } from './profile';
export { mountMembership } from './routes';
export type * from './tables';
