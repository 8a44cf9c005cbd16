import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SamePersonQuestion } from '@/components/diaries/SamePersonQuestion';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { TransferMessage } from '@/components/ui/TransferMessage';
import { FREE_SPACE_ADVICE } from '@/constants/messages';
import { useLinkAccount, useRevokeToken } from '@/hooks/useAccountMutations';
import { findUnansweredQuestion } from '@/lib/records/profileMatching';
import { AccountSheet } from './AccountSheet';
import { AccountSwitchQuestion } from './AccountSwitchQuestion';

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

  const question =
    answers.shouldKeepDiaries &&
    findUnansweredQuestion(unmatchedProfiles, candidateProfiles, answers.targetProfileIds);
  const isAnswered = answers.shouldKeepDiaries !== null && !question;

  useEffect(() => {
    if (isAnswered) linkAccount({ credentials, answers });
  }, [isAnswered, credentials, answers, linkAccount]);

  function answerSamePerson(targetProfileId) {
    const targetProfileIds = {
      ...answers.targetProfileIds,
      [question.profile.id]: targetProfileId,
    };
    setAnswers({ ...answers, targetProfileIds });
  }

  function cancelSignIn() {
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
      {question && (
        <SamePersonQuestion
          {...question}
          message={`This phone has a diary for ${question.profile.nickname} that is not in your account yet.`}
          onAnswer={answerSamePerson}
        />
      )}
      {!isAnswered && <Button label="Cancel" variant="plain" onPress={cancelSignIn} />}
      {isAnswered && (
        <View className="grow justify-center pb-16">
          {isError ? (
            <StateMessage
              icon={CircleAlert}
              tone="accent"
              title="Signing in did not finish"
              message={`Nothing has been changed. ${FREE_SPACE_ADVICE}`}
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
