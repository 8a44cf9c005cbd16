import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { SaveErrorNotice } from '@/components/form/SaveErrorNotice';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

/**
 * A Sheet whose button validates `form` and submits its values, with `fixedValues`, to `mutation`.
 *
 * @param {{ form: import('react-hook-form').UseFormReturn, fixedValues: object }} props
 */
export function FormSheet({ title, submitLabel = 'Save', form, mutation, fixedValues, children }) {
  const { isDirty } = useFormState({ control: form.control });
  const scrollRef = useRef(null);

  /** A text input with an error takes the focus by itself. The date rows, which come last, cannot. */
  function revealErrors(errors) {
    if (!errors.name && !errors.doseText) scrollRef.current.scrollToEnd();
  }

  function submitForm() {
    return form.handleSubmit(
      (values) => mutation.submit({ ...values, ...fixedValues }),
      revealErrors,
    )();
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty}
      isComplete={mutation.isSuccess}
      scrollRef={scrollRef}
      footer={
        <>
          {mutation.isError && <SaveErrorNotice />}
          <Button
            label={submitLabel}
            isBusy={mutation.isPending || mutation.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
