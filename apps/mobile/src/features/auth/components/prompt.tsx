import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, Row, Text } from "@/components/ui";
import { space } from "@/theme";

type Props = { text: string; label: string; onPress: () => void };

/** A few quiet words, and the way that they point to. */
export function Prompt({ text, ...link }: Props): ReactNode {
  return (
    <Row wrap gap="none" justify="center">
      <Text color="muted" align="center">
        {text}
      </Text>
      <Button variant="text" style={styles.link} {...link} />
    </Row>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: space.sm } });
