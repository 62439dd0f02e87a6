import { CODE_DIGITS } from '@shoal/core/contract/accounts';
import { phoneRoutes } from '@shoal/core/contract/notices';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useCheckedForm } from '@/hooks/form';
import { useWrite } from '@/hooks/writes';
import { toast } from '@/stores/toast';

function NumberStep({ onSent }: { onSent: (number: string) => void }): ReactElement {
  const requestCode = useWrite(phoneRoutes.requestCode, { refresh: [] });
  const form = useCheckedForm(phoneRoutes.requestCode.input, { number: '' });
  const send = form.submit((values) => requestCode(values).then(() => onSent(values.number)));
  return (
    <>
      <TextField
        control={form.control}
        name="number"
        label="Phone number"
        hint="Begin with the country code, like +351."
        icon={Smartphone}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={send}
      />
      <Button label="Send code" onPress={send} busy={form.formState.isSubmitting} />
    </>
  );
}

function ProofStep({ number, onAdded }: { number: string; onAdded: () => void }): ReactElement {
  const verify = useWrite(phoneRoutes.verify);
  const form = useCheckedForm(phoneRoutes.verify.input, { number, code: '' });
  const add = form.submit(async (values) => {
    await verify(values);
    toast('Number added.');
    onAdded();
  });
  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        hint={`We sent ${CODE_DIGITS} digits to ${number}.`}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={add}
      />
      <Button label="Add number" onPress={add} busy={form.formState.isSubmitting} />
    </>
  );
}

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [number, setNumber] = useState<string>();
  return (
    <Sheet open title="Add a phone number" onClose={onClose} dirty={number !== undefined}>
      {number === undefined ? (
        <NumberStep onSent={setNumber} />
      ) : (
        <>
          <ProofStep number={number} onAdded={onClose} />
          <Button label="Use another number" variant="ghost" onPress={() => setNumber(undefined)} />
        </>
      )}
    </Sheet>
  );
}
