import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LinkStep } from './LinkStep';

/** The steps from signed out to signed in. */
export function SignInFlow({ lastEmail }) {
  const [initialEmail, setInitialEmail] = useState(lastEmail);
  const [sentCode, setSentCode] = useState(null);
  const [verification, setVerification] = useState(null);

  function changeEmail() {
    setInitialEmail(sentCode.email);
    setSentCode(null);
  }

  if (verification) return <LinkStep {...verification} />;
  if (!sentCode) return <EmailStep initialEmail={initialEmail} onCodeSent={setSentCode} />;
  return (
    <CodeStep
      sentCode={sentCode}
      onCodeSent={setSentCode}
      onVerified={setVerification}
      onChangeEmail={changeEmail}
    />
  );
}
