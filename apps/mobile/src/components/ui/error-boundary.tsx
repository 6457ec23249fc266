import type { ReactNode } from "react";
import { ErrorBoundary as Boundary, type FallbackProps } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "@/i18n";
import { EmptyState } from "./empty-state";

type Props = { onBack?: () => void; children: ReactNode };

function Crash({ resetErrorBoundary, onBack }: FallbackProps & Pick<Props, "onBack">): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.crash}>
      <EmptyState
        icon="construct-outline"
        tone="negative"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.retry"), onPress: resetErrorBoundary }}
        secondAction={onBack && { label: t("common.back"), onPress: onBack }}
      />
    </View>
  );
}

export function ErrorBoundary({ onBack, children }: Props): ReactNode {
  return <Boundary fallbackRender={(fallback) => <Crash {...fallback} onBack={onBack} />}>{children}</Boundary>;
}

/** For a part that the screen can do without, such as a tab's count. React still logs the error. */
export function QuietBoundary({ children }: { children: ReactNode }): ReactNode {
  return <Boundary fallback={null}>{children}</Boundary>;
}

const styles = StyleSheet.create({ crash: { flexGrow: 1, justifyContent: "center" } });
