import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { photos } from "@/platform/phone/photos";
import { fittedSize } from "@/platform/photo-size";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const picker = jest.mocked(ImagePicker);

/** As on both phones: a render gives the upright picture after the steps so far, and a save writes to the cache. */
function pictureOf(width: number, height: number) {
  let size = { width, height };
  const release = jest.fn();
  const saveAsync = jest.fn(async ({ format }) => {
    const saved = new File(Paths.cache, "manipulated.jpg");
    saved.create({ overwrite: true });
    saved.write(`${format} ${size.width}x${size.height}`);
    return { uri: saved.uri };
  });
  const context = {
    release,
    renderAsync: async () => ({ ...size, release, saveAsync }),
    resize(to: typeof size) {
      size = to;
      return context;
    },
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { release, saveAsync };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["a camera picture", 3024, 4032, 1500, 2000],
  ["a small picture", 640, 480, 640, 480],
  ["a long screenshot", 1170, 9000, 1000, 7692],
])("%s of %d by %d becomes %d by %d", (_, width, height, ...fitted) => {
  expect(Object.values(fittedSize({ width, height }))).toEqual(fitted);
});

test("a picked HEIC is kept as a smaller JPEG among the documents, until it is removed", async () => {
  pictureOf(4032, 3024);
  await photos.keep("17-a", "file:///mock/cache/ImagePicker/IMG_1.heic");

  const uri = `${Paths.document.uri}unsent-photos/17-a.jpg`;
  expect(await new File(uri).text()).toBe("jpeg 2000x1500");
  expect(await photos.list()).toEqual(["17-a"]);
  expect(await photos.uri("17-a")).toBe(uri);
  expect(await photos.part("17-a")).toEqual({ uri, name: "17-a.jpg", type: "image/jpeg" });

  await photos.remove("17-a");
  await photos.remove("17-a");
  expect([await photos.list(), await photos.uri("17-a"), await photos.part("17-a")]).toEqual([[], null, null]);
});

test("a picture that cannot be saved is reported, and its memory is let go", async () => {
  const { release, saveAsync } = pictureOf(4032, 3024);
  saveAsync.mockRejectedValue(new Error("No space left on device"));
  await expect(photos.keep("18-b", "file:///picked.jpg")).rejects.toThrow("No space");
  expect(release).toHaveBeenCalledTimes(3);
  expect(await photos.list()).toEqual([]);
});

test.each([
  ["camera", picker.requestCameraPermissionsAsync, picker.launchCameraAsync, false],
  ["library", picker.requestMediaLibraryPermissionsAsync, picker.launchImageLibraryAsync, true],
] as const)("the %s opens only with its own permission", async (source, ask, launch, allowsMultipleSelection) => {
  ask.mockResolvedValue({ granted: false } as never);
  expect(await photos.pick(source, 2)).toBe("denied");
  expect(launch).not.toHaveBeenCalled();

  ask.mockResolvedValue({ granted: true } as never);
  launch.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pick(source, 2)).toEqual([]);

  launch.mockResolvedValue({ canceled: false, assets: [{ uri: "a" }, { uri: "b" }, { uri: "c" }] } as never);
  expect(await photos.pick(source, 2)).toEqual(["a", "b"]);
  expect(launch).toHaveBeenLastCalledWith({ mediaTypes: ["images"], selectionLimit: 2, allowsMultipleSelection });
});
