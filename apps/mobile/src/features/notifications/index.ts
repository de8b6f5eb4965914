export { NotificationsOffer } from './NotificationsOffer.tsx';
export { NotificationsScreen } from './NotificationsScreen.tsx';
export { PushRegistration } from './PushRegistration.tsx';
export { useOpenTappedNotification } from './use-open-tapped-notification.ts';
