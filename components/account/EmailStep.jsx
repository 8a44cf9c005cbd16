import { zodResolver } from '@hookform/resolvers/zod';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { StepHeading } from '@/components/ui/StepHeading';
import { useRequestCode } from '@/hooks/useAccountMutations';
import { emailFormSchema } from '@/schemas/accountForms';
import { AccountSheet } from './AccountSheet';
import { describeRequestError } from './signInMessages';

export function EmailStep({ initialEmail, onCodeSent }) {
  const codeRequest = useRequestCode(onCodeSent);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(codeRequest.submit);

  return (
    <AccountSheet
      footer={
        <>
          {codeRequest.isError && (
            <Notice tone="error" message={describeRequestError(codeRequest.error)} />
          )}
          <Button label="Send me a code" isBusy={codeRequest.isPending} onPress={submit} />
        </>
      }
    >
      <StepHeading
        icon={CloudUpload}
        title="Sign in with email"
        message="Keep your diary safe, or bring it to a new phone. It is free, with no password."
      />
      <Card>
        <TextField
          control={control}
          name="email"
          label="Email address"
          hint="This step is for an adult: a parent, a carer or you."
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      </Card>
      <Section title="What the backup server stores">
        <RowGroup>
          <Row
            icon={BookOpen}
            tone="wet"
            title="Every diary on this phone"
            caption="Profiles, nights, notes, medications and badges. This is health information."
          />
          <Row
            icon={Mail}
            tone="accent"
            title="Your email address"
            caption="Used only to send you sign-in codes."
          />
          <Row
            icon={ShieldCheck}
            tone="dry"
            title="Until you delete it"
            caption="Delete all data, in Settings, removes the backup too."
          />
        </RowGroup>
      </Section>
    </AccountSheet>
  );
}
