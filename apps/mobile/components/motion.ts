// All that uses Reanimated or Gesture Handler is reached only through `lazy(() => import(…))` of
// this one file. On the web they are a third of the app, and this keeps them off the first screen:
// the bundler moves whatever two lazy files share into the part that loads first.
export { SheetFrame } from './shared/SheetFrame';
export { DrawReel } from './pages/draw/DrawReel';
