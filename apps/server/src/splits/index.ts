export { mountSplits } from './routes';
