import * as ImagePicker from "expo-image-picker";
import type { PhotoSource } from "./types";

export async function pickPhotos(source: PhotoSource, limit: number): Promise<string[] | "denied"> {
  const [ask, launch] =
    source === "camera"
      ? [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync]
      : [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync];
  if (!(await ask()).granted) return "denied";
  const { assets } = await launch({
    mediaTypes: ["images"],
    allowsMultipleSelection: source === "library" && limit > 1,
    selectionLimit: limit,
  });
  // A browser ignores the limit.
  return (assets ?? []).slice(0, limit).map((asset) => asset.uri);
}
