import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import { ActionButton } from "@/components/ActionButton";
import { confirm } from "@/components/dialogs";
import { Field } from "@/components/Field";
import { Footer } from "@/components/Footer";
import { Message } from "@/components/Message";
import { Refusal } from "@/core/refusal";
import { attempt } from "@/data/stores/faults";
import { useListDraft } from "@/data/stores/saved";

import { RosterForm } from "../names/RosterForm";
import { discardEdit, finishEdit } from "./editing";

export function DiscardEditButton(): ReactElement {
  const navigation = useNavigation();
  async function discard(): Promise<void> {
    if (
      !(await confirm("Discard your changes?", "The list stays as it was last saved.", "Discard"))
    )
      return;
    discardEdit();
    navigation.goBack();
  }
  return <ActionButton look="link" label="Discard" onPress={discard} testID="list-discard" />;
}

export function ListEditor(): ReactElement {
  const navigation = useNavigation();
  const draft = useListDraft();
  const [failure, setFailure] = useState<{ draft: unknown; error: Error } | null>(null);
  const error = failure?.draft === draft ? failure.error : null;
  const field = error instanceof Refusal ? error.field : undefined;

  // Leaving by any route saves.
  useEffect(() => () => void attempt(finishEdit), []);

  const save = (): Promise<void> =>
    finishEdit().then(navigation.goBack, (cause: Error) => setFailure({ draft, error: cause }));

  return (
    <>
      <RosterForm
        store={useListDraft}
        clearsList={false}
        error={field === "entries" ? error : null}
        testID="list"
        above={
          <Field
            label="List name"
            value={draft.name}
            onChangeText={(name) => useListDraft.update({ name })}
            error={field === "name" ? error : null}
            testID="list-name"
          />
        }
      />
      <Footer>
        <Message text={field === "entries" || field === "name" ? null : error?.message} />
        <ActionButton look="filled" label="Save" onPress={save} testID="list-save" />
      </Footer>
    </>
  );
}
