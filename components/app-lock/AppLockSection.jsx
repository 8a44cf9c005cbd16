import Lock from 'lucide-react-native/icons/lock';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { FREE_SPACE_ADVICE } from '@/constants/messages';
import { useAppLockSetting, useSetAppLockEnabled } from '@/hooks/useAppLockSetting';
import { useAuthentication, useAuthenticationAvailability } from '@/hooks/useAuthentication';

export function AppLockSection() {
  const isEnabled = useAppLockSetting().data;
  const lacksPasscode = useAuthenticationAvailability().data === false;
  const update = useSetAppLockEnabled();
  const confirmation = useAuthentication({
    onSuccess(result) {
      if (result === 'success') update.submit(true);
    },
  });

  function changeSetting(shouldEnable) {
    if (!shouldEnable) update.submit(false);
    else confirmation.submit('Turn on the app lock');
  }

  return (
    <Section title="App lock">
      <RowGroup>
        <SwitchRow
          icon={Lock}
          title="Lock Morrow"
          caption="Face, fingerprint or passcode, on opening and after a minute away."
          value={isEnabled}
          onChange={changeSetting}
        />
      </RowGroup>
      {lacksPasscode && (
        <Notice
          tone={isEnabled ? 'warning' : 'info'}
          message={
            isEnabled
              ? 'This phone has no passcode now, so Morrow opens without asking. Set one in the phone’s settings to lock it again.'
              : 'To use the lock, first set a passcode in the phone’s settings.'
          }
        />
      )}
      {confirmation.hasFailed && (
        <Notice
          tone="error"
          message="Your phone could not confirm that it is you, so the lock is still off."
        />
      )}
      {update.isError && (
        <Notice tone="error" message={`The lock could not be changed. ${FREE_SPACE_ADVICE}`} />
      )}
    </Section>
  );
}
