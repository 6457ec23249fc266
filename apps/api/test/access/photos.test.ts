import { readdir } from "node:fs/promises";
import { routes } from "@waytally/shared";
import sharp from "sharp";
import { expect, test } from "vitest";
import { asFile, canvas, photoIdOf, picture } from "../support/pictures";
import { newFleet } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { outcomeOf } from "./samples";

const server = suiteServer();

async function entryForPhotos() {
  const fleet = await newFleet(server);
  const { admin } = fleet;
  const { id } = await fleet.spend(30_000);
  return {
    ...{ fleet, admin, id },
    add: (...files: File[]) => admin.photos.addToEntry({ id }, files),
    filesOnDisk: async () =>
      (await readdir(server.mediaDir, { recursive: true })).filter(
        (path) => path.startsWith(fleet.id) && path.endsWith(".jpg"),
      ),
  };
}

test("a photo comes back upright, with no location, and has a thumbnail", async () => {
  const { admin, id, add } = await entryForPhotos();
  // White on the left and black on the right, taken with the phone on its side.
  const taken = await canvas(1500, 1000, "white")
    .extend({ right: 1500, background: "black" })
    .withExif({ IFD0: { Make: "Pocketcam" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "32/1 46/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(taken.includes("Pocketcam")).toBe(true);
  const photoId = photoIdOf(await add(asFile(taken)));

  const full = await admin.photos.ofEntry({ id, photoId });
  const { width, height, exif, xmp, orientation } = await sharp(full).metadata();
  expect({ width, height, exif, xmp, orientation }).toEqual({ width: 800, height: 2400 });
  const greys = await sharp(full).greyscale().raw().toBuffer();
  expect([greys[0], greys[799], greys.at(-1)]).toEqual([255, 255, 0]);
  const thumb = await admin.photos.ofEntry({ id, photoId, size: "thumb" });
  expect(await sharp(thumb).metadata()).toMatchObject({ format: "jpeg", width: 240, height: 240 });
});

test.each(["png", "webp"] as const)(
  "a %s is served as a JPEG that needs the token and is never cached",
  async (format) => {
    const { admin, add } = await entryForPhotos();
    const { photoPaths } = await add(asFile(await canvas(60, 40).toFormat(format).toBuffer(), "../../收据.html"));
    const reply = await fetch(server.url + photoPaths[0], { headers: { authorization: `Bearer ${admin.token}` } });
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
    });
    expect(await sharp(await reply.arrayBuffer()).metadata()).toMatchObject({ format: "jpeg", width: 60 });
    expect((await fetch(server.url + photoPaths[0])).status).toBe(401);
  },
);

test.each<[string, () => Promise<Buffer | string>]>([
  ["text", async () => "not a picture"],
  ["an empty file", async () => ""],
  ["a drawing in SVG", async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ["a TIFF", () => canvas(9, 9).tiff().toBuffer()],
  ["a HEIF", () => canvas(16, 16).heif({ compression: "av1" }).toBuffer()],
  ["half a JPEG", async () => (await canvas(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
  ["half a PNG", async () => (await canvas(900, 900).png().toBuffer()).subarray(0, 2000)],
])("%s is refused, and the good photo sent with it is not kept", async (_, bytes) => {
  const { admin, id, add, filesOnDisk } = await entryForPhotos();
  await expect(add(await picture(), asFile(await bytes()))).rejects.toMatchObject({
    status: 415,
    code: "photo_unreadable",
  });
  expect((await admin.entries.get({ id })).photoPaths).toEqual([]);
  expect(await filesOnDisk()).toEqual([]);
});

test("an upload that is repeated is stored once, and leaves the entry's version alone", async () => {
  const { add, filesOnDisk } = await entryForPhotos();
  const receipt = await picture();
  const replies = await Promise.all([add(receipt, receipt), add(receipt), add(receipt)]);
  expect(replies.map(({ photoPaths, version }) => [photoPaths.length, version])).toEqual(Array(3).fill([1, 1]));
  expect(await filesOnDisk()).toHaveLength(2);
});

test("of ten photos sent at once six are kept, and sending one of those again still succeeds", async () => {
  const { admin, id, add, filesOnDisk } = await entryForPhotos();
  const photos = await Promise.all(Array.from({ length: 10 }, (_, at) => picture(at)));
  const outcomes = await Promise.all(
    photos.map(async (photo) => outcomeOf(await admin.send(routes.photos.addToEntry, { id }, [photo]))),
  );
  expect(outcomes.toSorted()).toEqual([...Array(6).fill("ok"), ...Array(4).fill("too_many_photos")]);
  expect((await add(photos[outcomes.indexOf("ok")])).photoPaths).toHaveLength(6);
  expect(await filesOnDisk()).toHaveLength(12);
});

test("a photo is reached only through its own record", async () => {
  const { fleet, admin, id, add } = await entryForPhotos();
  const photoId = photoIdOf(await add(await picture()));
  await expect(admin.photos.ofEntry({ id: (await fleet.spend(1)).id, photoId })).rejects.toMatchObject({ status: 404 });
  await expect(admin.photos.ofEntry({ id, photoId: `../${id}/${photoId}` })).rejects.toMatchObject({ status: 400 });
});

test("a photo that is removed and added at the same moment has its files exactly if the entry names it", async () => {
  const { admin, id, add, filesOnDisk } = await entryForPhotos();
  const receipt = await picture();
  for (let round = 0; round < 5; round += 1) {
    const photoId = photoIdOf(await add(receipt));
    await Promise.all([add(receipt), admin.photos.removeFromEntry({ id, photoId })]);
    expect(await filesOnDisk()).toHaveLength(2 * (await admin.entries.get({ id })).photoPaths.length);
  }
});

test("a deleted entry keeps its photos for a restore, until it is removed for good", async () => {
  const { admin, id, add, filesOnDisk } = await entryForPhotos();
  const photoId = photoIdOf(await add(await picture()));
  const bytes = await admin.photos.ofEntry({ id, photoId });
  await admin.entries.remove({ id });
  await expect(admin.photos.ofEntry({ id, photoId })).rejects.toMatchObject({ status: 404 });
  await admin.entries.restore({ id });
  expect(await admin.photos.ofEntry({ id, photoId })).toEqual(bytes);
  await admin.entries.remove({ id });
  await admin.entries.purge({ id });
  expect(await filesOnDisk()).toEqual([]);
});

test("the files go with their photo, their order and their fleet, and nobody else's do", async () => {
  const [neighbour, { fleet, admin, id, add, filesOnDisk }] = await Promise.all([entryForPhotos(), entryForPhotos()]);
  await neighbour.add(await picture());
  const photoId = photoIdOf(await add(await picture(), await picture(1)));
  const order = await fleet.order(100);
  await admin.photos.addToOrder({ id: order.id }, [await picture()]);
  expect(await filesOnDisk()).toHaveLength(6);
  await admin.photos.removeFromEntry({ id, photoId });
  expect(await filesOnDisk()).toHaveLength(4);
  await admin.orders.remove({ id: order.id });
  expect(await filesOnDisk()).toHaveLength(2);
  await admin.fleets.remove({ id: fleet.id });
  expect(await filesOnDisk()).toEqual([]);
  expect(await neighbour.filesOnDisk()).toHaveLength(2);
});
