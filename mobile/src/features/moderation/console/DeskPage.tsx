import { api, OUTCOMES, type StockReason } from '@market/contract';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '@/api';
import { useAccount } from '@/auth';
import {
  askToConfirm,
  Button,
  ChipsField,
  FormProblem,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  Sheet,
  Text,
  TextField,
  useSchemaForm,
} from '@/ui';
import { useStockReasons } from '../review/ReasonPicker';
import { OUTCOME_WORDS } from '../wording';

const OUTCOME_CHOICES = OUTCOMES.map((value) => ({ value, label: OUTCOME_WORDS[value].label }));

function PersonalAccountSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const name = useApiMutation(api.namePersonalAccount, {
    invalidates: [api.getStaffProfile],
    onSuccess: onClose,
  });
  const { control, submit, formState } = useSchemaForm(api.namePersonalAccount.body, {
    personalEmail: email,
  });
  const save = submit((body) => name.mutateAsync({ body }));
  return (
    <Sheet
      open
      title="Your personal account"
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={save} />}
    >
      <TextField
        control={control}
        name="personalEmail"
        label="Its email address"
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={save}
      />
      <FormProblem control={control} />
    </Sheet>
  );
}

function StockReasonSheet({ reason, onClose }: { reason?: StockReason; onClose: () => void }) {
  const done = { invalidates: [api.listStockReasons], onSuccess: onClose };
  const add = useApiMutation(api.addStockReason, done);
  const update = useApiMutation(api.updateStockReason, done);
  const remove = useApiMutation(api.deleteStockReason, done);
  const { control, submit, formState } = useSchemaForm(api.addStockReason.body, {
    outcome: reason?.outcome ?? 'reject',
    text: reason?.text ?? '',
  });
  const save = submit((body) =>
    reason ? update.mutateAsync({ params: { id: reason.id }, body }) : add.mutateAsync({ body }),
  );

  async function confirmDelete({ id }: StockReason) {
    const message = 'It goes for every moderator. Past decisions keep their words.';
    if (
      await askToConfirm({ title: 'Delete this reason?', message, confirmLabel: 'Delete', destructive: true })
    )
      remove.mutate({ params: { id } });
  }

  return (
    <Sheet
      open
      title={reason ? 'Edit stock reason' : 'New stock reason'}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        <>
          <Button label="Save" busy={formState.isSubmitting} onPress={save} />
          {reason && (
            <Button
              variant="plain-danger"
              label="Delete reason"
              busy={remove.isPending}
              onPress={() => confirmDelete(reason)}
            />
          )}
        </>
      }
    >
      <ChipsField control={control} name="outcome" label="Outcome" options={OUTCOME_CHOICES} />
      <TextField control={control} name="text" label="Reason" multiline />
      <FormProblem control={control} />
    </Sheet>
  );
}

export function DeskPage() {
  const { email } = useAccount();
  const personal = useApiQuery(api.getStaffProfile).data?.personalAccount;
  const reasons = useStockReasons();
  const [sheet, setSheet] = useState<StockReason | 'new' | 'personal' | null>(null);
  const close = () => setSheet(null);

  return (
    <Screen title="Staff settings" back="/staff" onRefresh={reasons.refetch}>
      <RowGroup note="Cases about your personal account, and those that it reports, go to a colleague where there is one.">
        <Row icon="settings-outline" label="Account and sign-out" detail={email} href="/settings" />
        <Row icon="people-outline" label="Community rules" href="/rules" />
        <Row
          icon="person-outline"
          label="Your personal account"
          detail={personal?.email ?? 'Not named'}
          onPress={() => setSheet('personal')}
        />
      </RowGroup>
      <Section
        title="Stock reasons"
        action={
          <Button small variant="tinted" icon="add" label="Add reason" onPress={() => setSheet('new')} />
        }
      >
        <Text variant="note" tone="second">
          All moderators share these. Approve and Dismiss take one key, and give their first reason.
        </Text>
        <QueryView query={reasons}>
          {({ items }) =>
            OUTCOME_CHOICES.map(({ value, label }) => {
              const group = items.filter(({ outcome }) => outcome === value);
              return (
                group.length > 0 && (
                  <RowGroup key={value} title={label}>
                    {group.map((reason) => (
                      <Row key={reason.id} label={reason.text} onPress={() => setSheet(reason)} />
                    ))}
                  </RowGroup>
                )
              );
            })
          }
        </QueryView>
      </Section>
      {sheet === 'personal' ? (
        <PersonalAccountSheet email={personal?.email ?? ''} onClose={close} />
      ) : (
        sheet && <StockReasonSheet reason={sheet === 'new' ? undefined : sheet} onClose={close} />
      )}
    </Screen>
  );
}
