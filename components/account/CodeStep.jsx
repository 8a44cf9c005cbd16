import { zodResolver } from '@hookform/resolvers/zod';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StepHeading } from '@/components/ui/StepHeading';
import { useRequestCode, useVerifyCode } from '@/hooks/useAccountMutations';
import { codeFormSchema } from '@/schemas/accountForms';
import { AccountSheet } from './AccountSheet';
import { CODE_LIFETIME_MINUTES, describeRequestError, describeVerifyError } from './signInMessages';

/** @param {{ sentCode: { email: string, sentTime: number } }} props */
export function CodeStep({ sentCode: { email, sentTime }, onCodeSent, onVerified, onChangeEmail }) {
  const codeRequest = useRequestCode(onCodeSent);
  const verification = useVerifyCode(onVerified);
  const { control, handleSubmit, reset, subscribe } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(({ code }) => {
    codeRequest.reset();
    verification.submit({ email, code });
  });

  // A complete code, whether typed, pasted or autofilled, needs no further tap.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change' && codeFormSchema.safeParse(values).success) submit();
        },
      }),
    [subscribe, submit],
  );

  function resendCode() {
    verification.reset();
    reset();
    codeRequest.submit({ email });
  }

  return (
    <AccountSheet
      footer={<Button label="Sign in" isBusy={verification.isPending} onPress={submit} />}
    >
      <StepHeading
        icon={MailOpen}
        title="Check your email"
        message={`We sent a code to ${email}`}
      />
      <Card>
        <TextField
          control={control}
          name="code"
          label="6-digit code"
          hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. It may be in your junk folder.`}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          className="min-h-16 text-center font-heading text-[28px] tracking-[6px]"
          maxFontSizeMultiplier={1.4}
          onSubmitEditing={submit}
        />
        {verification.isError && (
          <Notice
            tone="error"
            message={describeVerifyError(verification.error, verification.submittedAt - sentTime)}
          />
        )}
        {codeRequest.isError && (
          <Notice tone="error" message={describeRequestError(codeRequest.error)} />
        )}
        {codeRequest.isSuccess && (
          <Notice message="A new code is on its way. Only the newest one works." />
        )}
      </Card>
      <View>
        <Button
          label="Send a new code"
          variant="plain"
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button label="Use a different email" variant="plain" onPress={onChangeEmail} />
      </View>
    </AccountSheet>
  );
}
