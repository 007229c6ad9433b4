export { addOperator, removeOperator } from './operators';
export { mountOffice } from './routes';
