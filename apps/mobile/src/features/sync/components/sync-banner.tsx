import type { ReactNode } from "react";
import { Banner } from "@/components/ui";
import { useOnline } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useNewRelease } from "@/platform/new-release";
import { useOutbox } from "@/store/outbox-store";
import { useWide } from "@/theme";
import { useLasting } from "../hooks/use-lasting";

/** An item that is sent sooner than this would only make the screen jump. */
const NOTICED_AFTER_MS = 1000;

/** Says what this device holds that the totals on screen do not include yet. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const device = t(useWide() ? "sync.device" : "sync.phone");
  const items = useOutbox((state) => state.items);
  const lasting = useLasting(items.length > 0, NOTICED_AFTER_MS);
  const openRelease = useNewRelease((release) => release.open);

  const openOutbox = (): void => navigation.navigate("Outbox");
  const refused = items.filter((item) => item.refusal).length;
  const count = items.length;
  const what = items.every((item) => item.kind === "entry" && !item.deleted) ? "entries" : "changes";

  if (refused > 0)
    return <Banner tone="negative" text={t("sync.banner.refused", { count: refused })} onPress={openOutbox} />;
  if (!online && count === 0) return <Banner icon="cloud-offline-outline" text={t("sync.banner.offline")} />;
  if (!online)
    return (
      <Banner
        icon="cloud-offline-outline"
        text={t(`sync.banner.saved.${what}`, { count, device })}
        onPress={openOutbox}
      />
    );
  if (lasting)
    return (
      <Banner icon="cloud-upload-outline" text={t(`sync.banner.unsynced.${what}`, { count })} onPress={openOutbox} />
    );
  if (!openRelease) return null;
  return (
    <Banner
      tone="info"
      text={t("sync.banner.newRelease")}
      action={{ label: t("sync.banner.reload"), onPress: openRelease }}
    />
  );
}
