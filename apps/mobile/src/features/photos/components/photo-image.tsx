import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useOnline } from "@/hooks/api";
import type { ImageSource } from "@/platform";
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
  const [source, setSource] = useState<ImageSource | string | null>();

  // A photo that failed offline is asked for again once the signal is back.
  useEffect(() => {
    const { photos } = getPlatform();
    const finding: Promise<typeof source> = path ? photos.view(photoSource(path, size)) : photos.uri(id);
    finding.then(setSource, () => setSource(null));
  }, [id, path, size, online]);

  if (source === null) return fallback;
  return (
    <Image
      source={source}
      alt={label}
      accessibilityLabel={label}
      contentFit={size === "thumb" ? "cover" : "contain"}
      allowDownscaling={size === "thumb"}
      onError={() => setSource(null)}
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
