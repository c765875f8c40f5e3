import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import {
  get,
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { asProblem } from '@/api';
import { useSignedIn } from '@/auth';
import { askToDiscard } from '../confirm';
import { Callout } from '../surfaces';

export interface Bound<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form whose rules are a contract schema. */
export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  /** Puts each of the server's reasons under its field, and any other in `FormProblem`. */
  function showProblem(error: unknown) {
    const { fields, message } = asProblem(error);
    const placed = Object.entries(fields).filter(([name]) => get(form.control._fields, name));
    for (const [name, reason] of placed) {
      form.setError(name as FieldPath<Values>, { message: reason }, { shouldFocus: true });
    }
    if (placed.length === 0) form.setError('root', { message });
  }

  /** Makes a press handler that validates, then saves, and shows what `save` throws. */
  const submit = (save: (values: Output) => unknown) => () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        showProblem(error);
      }
    })();

  return { ...form, submit, showProblem };
}

export function FormProblem<Values extends FieldValues, Output>({
  control,
}: Pick<Bound<Values, Output>, 'control'>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Callout tone="danger" message={message} /> : null;
}

/** Asks before a screen with unsaved text closes. Call what it returns before leaving after a save. */
export function useLeaveGuard(dirty: boolean, onDiscard?: () => unknown) {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(useSignedIn() && dirty, async ({ data }) => {
    if (!saved.current) {
      if (!(await askToDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
