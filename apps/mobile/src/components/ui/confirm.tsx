import { useEffect, useId, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { create } from "zustand";
import { useTranslation } from "@/i18n";
import { space } from "@/theme";
import { Button } from "./button";
import { Overlay } from "./overlay";
import { Pair, Stack } from "./stack";
import { Text, TextSlot } from "./text";
import { useAfterDismiss } from "./use-after-dismiss";

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

type Asked = Question & { resolve: (agreed: boolean) => void };
type State = { asked: Asked | null; hosts: string[] };
const useQuestion = create<State>(() => ({ asked: null, hosts: [] }));

function answer(asked: Asked | null, agreed: boolean): void {
  asked?.resolve(agreed);
  if (useQuestion.getState().asked === asked) useQuestion.setState({ asked: null });
}

/** Asks a yes-or-no question, and resolves with the answer. */
export function confirm(question: Question): Promise<boolean> {
  answer(useQuestion.getState().asked, false);
  return new Promise((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

/** iOS shows a modal over another only from inside it, so each sheet has a host, and the newest one asks. */
export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const asked = useQuestion((state) => (state.hosts.at(-1) === id ? state.asked : null));
  const [closed, setClosed] = useState<Asked>();
  const { run, onDismiss } = useAfterDismiss();

  useEffect(() => {
    useQuestion.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useQuestion.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!asked) return null;

  // The asker may close its own sheet next, which iOS leaves stuck on screen if this dialog has not gone by then.
  const close = (agreed: boolean) => {
    setClosed(asked);
    run(() => answer(asked, agreed));
  };

  return (
    <Overlay
      visible={asked !== closed}
      place="dialog"
      label={asked.title}
      onClose={() => close(false)}
      onDismiss={onDismiss}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <Stack gap="sm">
          <Text role="heading" aria-level={2} variant="heading">
            {asked.title}
          </Text>
          <TextSlot color="muted">{asked.message}</TextSlot>
        </Stack>
        <Pair>
          <Button variant="neutral" label={asked.cancelLabel ?? t("common.cancel")} onPress={() => close(false)} />
          <Button
            variant={asked.danger ? "danger" : "primary"}
            label={asked.confirmLabel}
            onPress={() => close(true)}
          />
        </Pair>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({ body: { gap: space.edge, padding: space.xl } });
