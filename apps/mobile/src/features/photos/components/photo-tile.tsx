import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { layout, makeStyles, radius, space } from "@/theme";
import type { Photo } from "../photo";
import { PhotoImage } from "./photo-image";

type Props = {
  photo: Photo;
  label: string;
  side: number;
  /** How many photos the tile stands for. */
  count?: number;
  current?: boolean;
  onPress: () => void;
};

export function PhotoTile({ photo, label, side, count = 1, current, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={label} aria-current={current} onPress={onPress} style={styles.target} face={styles.face}>
      <PhotoImage
        photo={photo}
        size="thumb"
        fallback={<Icon name="image-outline" size={18} color="muted" />}
        style={[styles.picture, current && styles.current, { width: side, height: side }]}
      />
      {count > 1 && (
        <View style={styles.count}>
          <Text variant="tag" color="onHero" maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </View>
      )}
    </Tap>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minWidth: layout.touch,
    minHeight: layout.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
  },
  face: { borderRadius: radius.sm },
  picture: { borderWidth: 1, borderRadius: radius.sm, borderColor: colors.border, backgroundColor: colors.band },
  current: { borderWidth: 3, borderColor: colors.accent },
  count: {
    position: "absolute",
    right: -space.xs,
    bottom: -space.xs,
    minWidth: 16,
    alignItems: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.hero,
  },
}));
