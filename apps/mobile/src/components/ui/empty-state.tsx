import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { Button } from "./button";
import type { IconName } from "./icon";
import { Stack } from "./stack";
import { IconTile, type Tone } from "./tags";
import { Text, TextSlot } from "./text";

type Action = { label: string; icon?: IconName; onPress: () => void };
type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action | false;
  secondAction?: Action | false;
};

export function EmptyState({ icon, tone, title, message, action, secondAction }: Props): ReactNode {
  return (
    <Stack align="center" gap="lg" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <TextSlot color="muted" align="center">
          {message}
        </TextSlot>
      </Stack>
      {(action || secondAction) && (
        <Stack gap="xs" style={styles.actions}>
          {action && <Button {...action} />}
          {secondAction && <Button variant="text" {...secondAction} />}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { width: "100%", maxWidth: 400, alignSelf: "center", paddingHorizontal: space.lg, paddingVertical: space.xxl },
  words: { alignSelf: "stretch" },
  actions: { minWidth: 200, maxWidth: "100%" },
});
