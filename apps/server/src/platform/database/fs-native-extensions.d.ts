// The package is pinned to a release without types, because 1.6 crashes Node 20 on loading.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
}
