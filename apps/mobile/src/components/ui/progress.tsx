import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, radius, space, useTheme, type ColorName } from "@/theme";

type Props = {
  /** From 0 to 1. Anything beyond is drawn at the end. */
  share: number;
  label: string;
  color?: ColorName;
  onHero?: boolean;
};

export function ProgressBar({ share, label, onHero, color = onHero ? "accent" : "primary" }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, onHero && styles.onHero]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function StepBar({ done, steps, label }: { done: number; steps: number; label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={steps}
      aria-valuenow={done}
      style={styles.steps}
    >
      {Array.from({ length: steps }, (_, step) => (
        <View key={step} style={[styles.step, step < done && styles.done]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  onHero: { backgroundColor: colors.heroRaised },
  steps: { flexDirection: "row", gap: space.xs },
  step: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.border },
  done: { backgroundColor: colors.primary },
}));
