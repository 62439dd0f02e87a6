import { type PipelineNote, pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Parsed, Sent } from '@shoal/core/contract/route';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Loadable } from '@/components/ui/Loadable';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/form';
import { usePages } from '@/hooks/reads';
import { useWrite } from '@/hooks/writes';
import { formatInstant } from '@/lib/format';
import { confirm } from '@/stores/confirm';
import { useUser } from '@/stores/session';

function Note({ note }: { note: PipelineNote }): ReactElement {
  const user = useUser();
  const deleteNote = useWrite(pipelineRoutes.deleteNote);

  async function confirmDelete(): Promise<void> {
    if (await confirm({ title: 'Delete this note?', confirmLabel: 'Delete', destructive: true })) {
      await deleteNote({ id: note.id });
    }
  }

  return (
    <Card className="bg-field p-3">
      <View className="flex-row items-center gap-2">
        <Avatar name={note.author_name} size={32} />
        <View className="flex-1">
          <Text variant="label">{note.author_name}</Text>
          <Text variant="caption">{formatInstant(note.created_at)}</Text>
        </View>
        {(note.author_id === user.id || user.role === 'admin') && (
          <IconButton label="Delete note" icon={Trash2} tone="muted" onPress={confirmDelete} />
        )}
      </View>
      <Text selectable>{note.body}</Text>
    </Card>
  );
}

interface Props {
  entryId: string;
  form: Form<Sent<typeof pipelineRoutes.addNote>, Parsed<typeof pipelineRoutes.addNote>>;
}

export function CandidateNotes({ entryId, form }: Props): ReactElement {
  const notes = usePages(pipelineRoutes.notes, { id: entryId });
  const addNote = useWrite(pipelineRoutes.addNote);
  const saveNote = form.submit(async (note) => {
    await addNote(note);
    form.reset();
  });
  return (
    <>
      <TextField
        control={form.control}
        name="body"
        label="New note"
        hint="Only your company’s staff see notes."
        multiline
      />
      <Button label="Add note" variant="secondary" small className="self-end" onPress={saveNote} />
      <View className="gap-2">
        <Loadable query={notes}>{(list) => list.map((note) => <Note key={note.id} note={note} />)}</Loadable>
      </View>
      <NextPageButton label="Show older notes" query={notes} />
    </>
  );
}
