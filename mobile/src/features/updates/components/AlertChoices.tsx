import { api, type AlertSettings } from '@market/contract';
import { View } from 'react-native';
import { setCached, useApiMutation, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import { pushService } from '@/notifications';
import { Button, ChipGroup, QueryView, RowGroup, Text, Toggle } from '@/ui';

type Choose = (choice: Partial<Omit<AlertSettings, 'email'>>) => void;

const PACES = [
  { value: 'daily', label: 'Daily at most' },
  { value: 'hourly', label: 'Hourly at most' },
] as const;

const keep = (settings: AlertSettings) => setCached(api.getAlertSettings, {}, settings);

function ConfirmAddress({ sent }: { sent: boolean }) {
  const { email } = useAccount();
  const request = useApiMutation(api.requestEmailConfirmation, { success: 'Link sent', onSuccess: keep });
  return (
    <View className="gap-3 p-4">
      <Text variant="callout" tone="second">
        {sent
          ? `We sent a link to ${email}. Open it within a day, then choose what to get.`
          : `To get updates and unread messages by email, first confirm ${email}.`}
      </Text>
      <Button
        variant="tinted"
        label={sent ? 'Send the link again' : 'Send a confirmation link'}
        busy={request.isPending}
        onPress={() => request.mutate()}
      />
    </View>
  );
}

function EmailChoices({ settings, choose }: { settings: AlertSettings; choose: Choose }) {
  const { email, alertsOn, emailUpdates, emailMessages, emailPace } = settings;
  if (email !== 'confirmed') {
    return (
      <RowGroup title="Email">
        <ConfirmAddress sent={email === 'link_sent'} />
      </RowGroup>
    );
  }
  const line = { className: 'px-4', disabled: !alertsOn };
  return (
    <RowGroup
      title="Email"
      note="One email holds all that you have not read in the app. With nothing unread, none is sent."
    >
      <Toggle
        {...line}
        label="Email me updates"
        value={emailUpdates}
        onChange={(on) => choose({ emailUpdates: on })}
      />
      <Toggle
        {...line}
        label="Email me unread messages"
        value={emailMessages}
        onChange={(on) => choose({ emailMessages: on })}
      />
      {alertsOn && (emailUpdates || emailMessages) && (
        <View className="px-4 py-1.5">
          <ChipGroup
            label="How often"
            options={PACES}
            value={emailPace}
            onChange={(pace) => choose({ emailPace: pace })}
          />
        </View>
      )}
    </RowGroup>
  );
}

export function AlertChoices() {
  const query = useApiQuery(api.getAlertSettings, {}, { staleTime: 0 });
  const save = useApiMutation(api.updateAlertSettings, { onSuccess: keep });

  const choose: Choose = (body) => {
    if (body.alertsOn) void pushService.register();
    save.mutate({ body });
  };

  return (
    <QueryView query={query}>
      {(saved) => {
        const settings = { ...saved, ...(save.isPending && save.variables?.body) };
        return (
          <>
            <RowGroup note="Alerts pop up only while the app is open. Whatever you miss waits in Updates and Messages.">
              <Toggle
                className="px-4"
                label="Alerts"
                detail="For all Markets, requests, orders and messages"
                value={settings.alertsOn}
                onChange={(alertsOn) => choose({ alertsOn })}
              />
            </RowGroup>
            {settings.email !== 'unavailable' && <EmailChoices settings={settings} choose={choose} />}
          </>
        );
      }}
    </QueryView>
  );
}
