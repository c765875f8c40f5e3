import { snapToGrid } from '@market/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { notifyProblem } from '@/api';
import { signOut, useAccount } from '@/auth';
import { askForLocation } from '@/lib';
import { useAppearance, type AppearanceChoice } from '@/theme';
import { Avatar, Row, RowGroup, Screen, Segments, Toggle, type Choice } from '@/ui';
import { useProfileChange } from '../profile';

const APPEARANCES: Choice<AppearanceChoice>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function LocationSetting() {
  const { approxLat, zip } = useAccount();
  const change = useProfileChange();
  const [busy, setBusy] = useState(false);

  async function share(on: boolean) {
    await change.mutateAsync({ body: { location: on ? snapToGrid(await askForLocation()) : null } });
  }

  return (
    <RowGroup title="Location" note="Used only while the app is open, and kept only to about half a mile.">
      <Toggle
        className="px-4"
        label="Use my location"
        detail={
          approxLat === null
            ? `Off. Listings near ZIP ${zip} show newest first.`
            : 'Listings show nearest first.'
        }
        value={approxLat !== null}
        disabled={busy}
        onChange={(on) => {
          setBusy(true);
          void share(on)
            .catch(notifyProblem)
            .finally(() => setBusy(false));
        }}
      />
    </RowGroup>
  );
}

export function SettingsPage() {
  const { displayName, email, area, zip, role, suspended } = useAccount();
  const appearance = useAppearance(({ choice }) => choice);
  const trading = role === 'neighbor' && !suspended;
  return (
    <Screen title="Settings">
      <RowGroup>
        <Row
          leading={<Avatar name={displayName} size={52} />}
          label={displayName}
          detail={trading ? `${email}\n${area} ${zip}` : email}
          href={trading ? '/settings/profile' : undefined}
        />
        <Row icon="key-outline" label="Password" href="/settings/password" />
      </RowGroup>
      {trading && (
        <>
          <LocationSetting />
          <RowGroup title="Buying">
            <Row icon="receipt-outline" label="My orders" href="/orders" />
            <Row icon="hand-left-outline" label="My requests" href="/requests" />
            <Row
              icon="notifications-outline"
              label="Notifications"
              detail="Alerts, email and the Markets you follow"
              href="/settings/following"
            />
          </RowGroup>
          <RowGroup title="Safety">
            <Row icon="ban-outline" label="Blocked users" href="/settings/blocked" />
            <Row icon="flag-outline" label="My reports" href="/settings/reports" />
            <Row icon="arrow-undo-outline" label="Warnings and appeals" href="/standing" />
          </RowGroup>
        </>
      )}
      <RowGroup title="Appearance">
        <View className="p-2">
          <Segments
            label="Appearance"
            options={APPEARANCES}
            value={appearance}
            onChange={(choice) => useAppearance.setState({ choice })}
          />
        </View>
      </RowGroup>
      <RowGroup title="About">
        <Row icon="people-outline" label="Community rules" href="/rules" />
        <Row icon="document-text-outline" label="Terms" href="/terms" />
        <Row icon="shield-checkmark-outline" label="Privacy" href="/privacy" />
      </RowGroup>
      <RowGroup>
        <Row icon="log-out-outline" label="Sign out" onPress={signOut} />
        {role === 'neighbor' && (
          <Row destructive icon="trash-outline" label="Delete Account" href="/settings/delete-account" />
        )}
      </RowGroup>
    </Screen>
  );
}
