import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { Text } from '@/components/ui/Text';
import { useProfiles } from '@/context/ProfilesContext';

// Green and blue are left out, because they mean a dry and a wet night.
const TONES = [
  { circle: 'bg-primary-soft', text: 'text-primary' },
  { circle: 'bg-accent-soft', text: 'text-accent-text' },
  { circle: 'bg-medication-soft', text: 'text-medication' },
];

const SIZES = {
  small: { circle: 'size-8', text: 'text-base' },
  large: { circle: 'size-12', text: 'text-xl' },
};

/** The nickname's first character; decorative. @param {{ size: keyof typeof SIZES }} props */
export function Avatar({ profile, size }) {
  const profileIndex = useProfiles().findIndex(({ id }) => id === profile.id);
  const tone = TONES[profileIndex % TONES.length];
  const [initial] = splitGraphemes(profile.nickname);

  return (
    <View
      aria-hidden
      className={twMerge(
        'items-center justify-center rounded-full',
        SIZES[size].circle,
        tone.circle,
      )}
    >
      <Text
        variant="subheading"
        maxFontSizeMultiplier={1}
        className={twMerge(SIZES[size].text, tone.text)}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
