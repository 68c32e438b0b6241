export { GoHome as default } from '../screens/common/GoHome';
