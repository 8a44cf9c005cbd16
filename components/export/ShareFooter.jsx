import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { FREE_SPACE_ADVICE } from '@/constants/messages';
import { useShareExport } from '@/hooks/useShareExport';

/** @param {{ diary: object | null, format: 'pdf' | 'csv' }} props `diary` is `null` with nothing to share. */
export function ShareFooter({ diary, format }) {
  const { submit, isPending, isError, variables } = useShareExport();
  const hasFailed = isError && variables.diary === diary && variables.format === format;
  const idleLabel = hasFailed ? 'Try again' : `Share ${format.toUpperCase()}`;

  return (
    <View className="gap-2 border-t border-border px-4 py-3">
      {hasFailed && (
        <Notice tone="error" message={`That could not be shared. ${FREE_SPACE_ADVICE}`} />
      )}
      <Button
        label={isPending ? 'Preparing…' : idleLabel}
        icon={hasFailed ? RotateCw : Share}
        isBusy={isPending}
        disabled={diary === null}
        onPress={() => submit({ diary, format })}
      />
    </View>
  );
}
