import { notificationAsync } from 'expo-haptics';
import { haptics } from '../haptics';

jest.mock('expo-haptics');

it('plays the success notification', async () => {
  await haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
