import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
