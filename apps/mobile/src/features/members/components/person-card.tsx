import type { ReactNode } from "react";
import { Avatar, Row, Stack, Text } from "@/components/ui";
import { makeStyles, radius, space } from "@/theme";

type Props = { name: string; standing: string; detail?: string };

/** The navy card of a screen that is about a person, and not a figure. */
export function PersonCard({ name, standing, detail }: Props): ReactNode {
  return (
    <Row gap="md" style={useStyles().card}>
      <Avatar onHero name={name} />
      <Stack grow gap="none">
        <Text variant="heading" color="onHero">
          {name}
        </Text>
        <Text variant="label" color="onHeroAccent">
          {standing}
        </Text>
        {detail ? (
          <Text variant="small" color="onHeroMuted">
            {detail}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.hero },
}));
