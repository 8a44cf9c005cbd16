import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

const CARD_CLASS_NAME = 'gap-3 rounded-3xl bg-card p-4';

export function Card({ className, ...props }) {
  return <View className={twMerge(CARD_CLASS_NAME, className)} {...props} />;
}

export function PressableCard({ className, ...props }) {
  return (
    <Pressable
      role="button"
      className={twMerge(CARD_CLASS_NAME, 'active:opacity-70', className)}
      {...props}
    />
  );
}
