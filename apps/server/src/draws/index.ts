export { mountDraws } from './routes';
