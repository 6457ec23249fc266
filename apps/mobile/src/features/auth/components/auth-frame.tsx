import { languages } from "@waytally/shared";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Row, Stack, Tap, Text } from "@/components/ui";
import { switchLanguage } from "@/features/settings";
import { languageNames, useLanguage, useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { layout, makeStyles, radius, space, useWide } from "@/theme";
import { BrandHeader, BrandPanel } from "./brand";

function Languages(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = useLanguage();
  return (
    <Row wrap gap="none" justify="center" role="radiogroup" aria-label={t("settings.language.title")}>
      {languages.map((language) => {
        const chosen = language === current;
        return (
          <Tap
            key={language}
            role="radio"
            aria-checked={chosen}
            onPress={() => switchLanguage(language)}
            style={styles.language}
          >
            <Text variant={chosen ? "label" : "small"} color={chosen ? "text" : "muted"}>
              {languageNames[language]}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

export type FrameProps = { title: string; lead?: string; children: ReactNode };

/** The page around every screen that comes before the fleet. */
export function AuthFrame({ title, lead, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <StatusBar style="light" />
      {wide && <BrandPanel />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={styles.scroller}
        contentContainerStyle={styles.grow}
      >
        {!wide && <BrandHeader />}
        <View style={[styles.page, { paddingBottom: bottom + space.sm }]}>
          <Stack gap="lg" justify={wide ? "center" : undefined} style={styles.column}>
            <Stack gap="xs">
              <Text role="heading" aria-level={1} variant="title">
                {title}
              </Text>
              {lead ? <Text color="muted">{lead}</Text> : null}
            </Stack>
            {children}
          </Stack>
          <Languages />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: "row", backgroundColor: colors.hero },
  scroller: { flex: 1, backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.edge,
    paddingTop: space.xl,
    backgroundColor: colors.page,
  },
  column: { flexGrow: 1, width: "100%", maxWidth: 420, alignSelf: "center" },
  language: { minHeight: layout.touch, justifyContent: "center", paddingHorizontal: space.md, borderRadius: radius.md },
}));
