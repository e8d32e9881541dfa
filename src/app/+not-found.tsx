export { NotFoundScreen as default } from '../features/launch/not-found-screen';
