import { useState, type ReactNode } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Badge, confirm, ConfirmHost, IconButton, Row, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { layout, space, themes } from "@/theme";
import type { Photo } from "../photo";
import { PhotoImage } from "./photo-image";
import { PhotoTile } from "./photo-tile";

type Props = {
  photos: readonly Photo[];
  startAt: number;
  onClose: () => void;
  onRemove?: (photo: Photo) => void;
};

const ZOOM = 2.5;

export function PhotoViewer({ photos, startAt, onClose, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [chosen, setChosen] = useState(startAt);
  const [zoomed, setZoomed] = useState(false);
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const at = Math.min(chosen, photos.length - 1);
  const photo = photos[at];
  if (!photo) return null;

  const nameOf = (index: number): string => t("photos.numbered", { number: index + 1, total: photos.length });
  const scale = zoomed ? ZOOM : 1;
  const remove = async (): Promise<void> => {
    if (!(await confirm({ title: t("photos.removeQuestion"), confirmLabel: t("photos.remove"), danger: true }))) return;
    onClose();
    onRemove?.(photo);
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("photos.viewer")}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <View style={[styles.window, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
        <Row gap="xs" style={styles.bar}>
          <IconButton icon="close" color="onHero" label={t("common.close")} onPress={onClose} />
          <Row grow wrap>
            <Text variant="strong" color="onHero" aria-live="polite">
              {nameOf(at)}
            </Text>
            {!photo.path && <Badge tone="warning" label={t("sync.badge.waiting")} />}
          </Row>
          <IconButton
            icon={zoomed ? "contract-outline" : "expand-outline"}
            color="onHero"
            label={t(zoomed ? "photos.zoomOut" : "photos.zoomIn")}
            onPress={() => setZoomed(!zoomed)}
          />
          {onRemove && (
            <IconButton icon="trash-outline" color="onHero" label={t("photos.removeThis")} onPress={remove} />
          )}
        </Row>
        <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
          <ScrollView maximumZoomScale={ZOOM}>
            <ScrollView horizontal tabIndex={zoomed ? 0 : undefined}>
              <PhotoImage
                photo={photo}
                size="full"
                label={nameOf(at)}
                fallback={
                  <Text color="onHeroMuted" align="center">
                    {t("photos.unavailable")}
                  </Text>
                }
                style={{ width: stage.width * scale, height: stage.height * scale }}
              />
            </ScrollView>
          </ScrollView>
        </View>
        {photos.length > 1 && (
          <Row wrap gap="xs" justify="center" style={styles.bar}>
            {photos.map((other, index) => (
              <PhotoTile
                key={other.id}
                photo={other}
                label={nameOf(index)}
                side={layout.touch}
                current={index === at}
                onPress={() => setChosen(index)}
              />
            ))}
          </Row>
        )}
      </View>
      <ConfirmHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: themes.dark.colors.page },
  bar: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  stage: { flex: 1 },
});
