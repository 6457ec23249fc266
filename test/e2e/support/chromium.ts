import which from "which";

/** Launches the machine's own Chromium: the one in CHROMIUM_PATH, else the first on the PATH. */
export function chromiumOptions() {
  const onPath = ["chromium", "chromium-browser", "google-chrome"].map((name) => which.sync(name, { nothrow: true }));
  const executablePath = process.env.CHROMIUM_PATH || onPath.find(Boolean);
  if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH to its program.");
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] };
}
