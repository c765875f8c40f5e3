import { api } from '@market/contract';
import { useAccount } from '@/auth';
import { goBack, notify } from '@/lib';
import { Button, Card, FormProblem, Screen, TextField, useLeaveGuard, useSchemaForm } from '@/ui';
import { useProfileChange } from '../profile';
import { NAME_INPUT, ZIP_INPUT } from './inputs';

export function ProfilePage() {
  const { displayName, zip } = useAccount();
  const { control, submit, formState } = useSchemaForm(api.updateMe.body, { displayName, zip });
  const allowLeave = useLeaveGuard(formState.isDirty);
  const change = useProfileChange();
  const save = submit(async (body) => {
    await change.mutateAsync({ body });
    notify('Profile saved');
    allowLeave();
    goBack('/settings');
  });
  return (
    <Screen
      title="Profile"
      back="/settings"
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={save} />}
    >
      <Card className="gap-2">
        <TextField control={control} name="displayName" {...NAME_INPUT} />
        <TextField
          control={control}
          name="zip"
          {...ZIP_INPUT}
          hint="It centers Browse and the map when location is off."
        />
      </Card>
      <FormProblem control={control} />
    </Screen>
  );
}
