import { Tabs } from 'expo-router/js-tabs';
import { ReminderProvider } from '@/components/reminders/ReminderProvider';
import { TabBar, TABS } from '@/components/root/TabBar';

export default function TabsLayout() {
  return (
    <ReminderProvider>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, popToTopOnBlur: true }}
      >
        {Object.keys(TABS).map((routeName) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </ReminderProvider>
  );
}
