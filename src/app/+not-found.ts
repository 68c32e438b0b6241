export { GoHome as default } from '../screens/shared/GoHome';
