export { pageOfHistory } from './lines';
export { mountHistory } from './routes';
