import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLinkAccount, useRevokeToken } from '@/hooks/useAccountMutations';
import { AccountSheet } from './AccountSheet';
import { AccountSwitchQuestion } from './AccountSwitchQuestion';
import { SamePersonQuestion } from './SamePersonQuestion';
import { TransferMessage } from './TransferMessage';

/** Asks each open question, then signs in. Until then nothing on the phone has changed. */
export function LinkStep({ credentials, questions }) {
  const { accountSwitch, unmatchedProfiles, candidateProfiles } = questions;
  const [answers, setAnswers] = useState({
    shouldKeepDiaries: accountSwitch ? null : true,
    targetProfileIds: {},
  });
  const [isCancelled, setIsCancelled] = useState(false);
  const { mutate: linkAccount, isError } = useLinkAccount();
  const revocation = useRevokeToken();

  const openProfile = answers.shouldKeepDiaries
    ? unmatchedProfiles.find(({ id }) => !(id in answers.targetProfileIds))
    : undefined;
  const isAnswered = answers.shouldKeepDiaries !== null && !openProfile;

  useEffect(() => {
    if (isAnswered) linkAccount({ credentials, answers });
  }, [isAnswered, credentials, answers, linkAccount]);

  function answerSamePerson(targetProfileId) {
    const targetProfileIds = { ...answers.targetProfileIds, [openProfile.id]: targetProfileId };
    setAnswers({ ...answers, targetProfileIds });
  }

  function cancel() {
    revocation.mutate(credentials.token);
    setIsCancelled(true);
  }

  return (
    <AccountSheet isComplete={isCancelled}>
      {answers.shouldKeepDiaries === null && (
        <AccountSwitchQuestion
          accountSwitch={accountSwitch}
          email={credentials.email}
          onAnswer={(shouldKeepDiaries) => setAnswers({ ...answers, shouldKeepDiaries })}
        />
      )}
      {openProfile && (
        <SamePersonQuestion
          profile={openProfile}
          candidateProfiles={candidateProfiles}
          message={`This phone has a diary for ${openProfile.nickname} that is not in your account yet.`}
          onAnswer={answerSamePerson}
        />
      )}
      {!isAnswered && <Button label="Cancel" variant="plain" onPress={cancel} />}
      {isAnswered && (
        <View className="grow justify-center pb-16">
          {isError ? (
            <StateMessage
              icon={CircleAlert}
              tone="accent"
              title="Signing in did not finish"
              message="Nothing has been changed. Check that the phone has free space, then try again."
            >
              <Button label="Try again" onPress={() => linkAccount({ credentials, answers })} />
            </StateMessage>
          ) : (
            <TransferMessage title="Signing in" message="This takes only a moment." />
          )}
        </View>
      )}
    </AccountSheet>
  );
}
