import { SaveFooter } from '@/components/form/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';
import { BaselineField } from './BaselineField';
import { ProfileFields } from './ProfileFields';

/**
 * The profile form in a sheet. Takes the props of Sheet.
 *
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form From `useProfileForm`.
 * @param {import('@tanstack/react-query').UseMutationResult} props.mutation What `onSubmit` starts.
 */
export function ProfileSheet({ form, mutation, submitLabel, onSubmit, ...sheetProps }) {
  const { control, formState, handleSubmit } = form;

  return (
    <Sheet
      hasUnsavedChanges={formState.isDirty}
      isComplete={mutation.isSuccess}
      footer={
        <SaveFooter label={submitLabel} mutations={[mutation]} onPress={handleSubmit(onSubmit)} />
      }
      {...sheetProps}
    >
      <ProfileFields control={control} />
      <BaselineField control={control} />
    </Sheet>
  );
}
