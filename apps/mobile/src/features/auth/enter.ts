import { routes } from "@waytally/shared";
import { toast } from "@/components/ui";
import { callWithToken } from "@/services/api";
import { startSession } from "@/store/session-store";

/** Opens the session, inside the fleet whose invite link led here. An invite that fails does not keep anyone out. */
export async function enter(token: string, invite: string | undefined): Promise<void> {
  try {
    if (invite) await callWithToken(token)(routes.fleets.join, { code: invite });
  } catch (error) {
    toast.failure(error);
  }
  await startSession(token);
}
