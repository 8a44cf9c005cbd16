import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { SaveFooter } from '@/components/form/SaveFooter';
import { Sheet } from '@/components/ui/Sheet';

const TEXT_FIELD_NAMES = ['name', 'doseText'];
const DATE_FIELD_NAMES = ['startDate', 'endDate', 'fromDate'];

/**
 * A Sheet whose button validates `form` and submits its values, with `fixedValues`, to `mutation`.
 *
 * @param {{ form: import('react-hook-form').UseFormReturn, fixedValues: object }} props
 */
export function MedicationFormSheet({ title, form, mutation, fixedValues, children }) {
  const { control, getFieldState, handleSubmit } = form;
  const { isDirty, submitCount } = useFormState({ control });
  const scrollRef = useRef(null);
  const submitForm = handleSubmit((values) => mutation.submit({ ...values, ...fixedValues }));

  // A text input with an error takes the focus by itself. The date rows, which come last, cannot.
  useEffect(() => {
    const isInvalid = (name) => getFieldState(name).invalid;
    if (DATE_FIELD_NAMES.some(isInvalid) && !TEXT_FIELD_NAMES.some(isInvalid)) {
      scrollRef.current.scrollToEnd();
    }
  }, [submitCount, getFieldState]);

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDirty}
      isComplete={mutation.isSuccess}
      scrollRef={scrollRef}
      footer={<SaveFooter mutations={[mutation]} onPress={submitForm} />}
    >
      {children}
    </Sheet>
  );
}
