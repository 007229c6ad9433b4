export * from './event-reader';
export * from './members';
export * from './poll';
export * from './route-client';
export * from './sandbox-client';
export * from './use-world';
export * from './world';
