import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { Button } from "@/components/ui";
import { useToday } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useFleet } from "@/store/session-store";
import { useFileDownload } from "../hooks/use-file-download";

export function FleetArchiveButton(): ReactNode {
  const { t } = useTranslation();
  const name = `${useFleet().name} ${useToday()}.zip`;
  const download = useFileDownload(routes.exports.archive);
  return (
    <Button
      variant="secondary"
      icon="archive-outline"
      label={t("files.export.downloadArchive")}
      loading={download.busy}
      onPress={() => download.start({}, name)}
    />
  );
}
