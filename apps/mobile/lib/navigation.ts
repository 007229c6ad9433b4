import { router } from 'expo-router';

/** A screen opened by its address has nothing behind it, so it goes to the start instead. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
