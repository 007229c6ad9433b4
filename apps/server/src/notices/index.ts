export { notify, type NewNotice } from './notify';
export { mountNotices } from './routes';
