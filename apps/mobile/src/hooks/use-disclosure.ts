import { useState } from "react";

/** Whether a sheet or a dialog is open. */
export function useDisclosure(): { visible: boolean; open: () => void; close: () => void } {
  const [visible, setVisible] = useState(false);
  return { visible, open: () => setVisible(true), close: () => setVisible(false) };
}
