import { Button } from '@/components/ui/Button';
import { SaveErrorNotice } from './SaveErrorNotice';

/**
 * The footer of a form's Sheet. The button stays busy after a success, while the sheet closes.
 *
 * @param {{ mutations: import('@tanstack/react-query').UseMutationResult[] }} props
 */
export function SaveFooter({ label = 'Save', mutations, onPress }) {
  return (
    <>
      {mutations.some(({ isError }) => isError) && <SaveErrorNotice />}
      <Button
        label={label}
        isBusy={mutations.some(({ isPending, isSuccess }) => isPending || isSuccess)}
        onPress={onPress}
      />
    </>
  );
}
