export { Bell } from './components/Bell';
export { PushNotices } from './components/PushNotices';
