import { Image } from "expo-image";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useOnline } from "@/hooks/api";
import { getPlatform } from "@/platform/current";
import { photoSource } from "@/services/api";
import type { Photo } from "../photo";

type Props = {
  photo: Photo;
  size: "thumb" | "full";
  label?: string;
  /** Shown in place of a photo that cannot be had. */
  fallback: ReactNode;
  style: StyleProp<ViewStyle>;
};

function Picture({ photo: { id, path }, size, label = "", fallback }: Omit<Props, "style">): ReactNode {
  const online = useOnline();
  const [fileUri, setFileUri] = useState<string | null>();
  // A photo that failed offline is asked for again once the signal is back.
  const [failedWhile, setFailedWhile] = useState<{ online: boolean }>();
  const source = useMemo(() => (path ? photoSource(path, size) : fileUri), [path, size, fileUri]);

  useEffect(() => {
    if (!path)
      getPlatform()
        .photos.uri(id)
        .then(setFileUri, () => setFileUri(null));
  }, [id, path]);

  if (source === null || failedWhile?.online === online) return fallback;
  return (
    <Image
      source={source}
      alt={label}
      accessibilityLabel={label}
      contentFit={size === "thumb" ? "cover" : "contain"}
      allowDownscaling={size === "thumb"}
      onError={() => setFailedWhile({ online })}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PhotoImage({ style, ...picture }: Props): ReactNode {
  // The key keeps a recycled row from showing the photo of the row that it was before.
  return (
    <View style={[styles.frame, style]}>
      <Picture key={picture.photo.id} {...picture} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" } });
