import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { InputOf, OutputOf, Route } from "@waytally/shared";
import { callApi, downloadFile, type ApiError, type CallOptions, type FileRoute } from "@/services/api";
import { keyOf, queryClient, refreshTopics } from "@/services/cache";
import { refreshSession } from "@/store/session-store";

async function write<R extends Route>(route: R, input: InputOf<R>, options?: CallOptions): Promise<OutputOf<R>> {
  const output = await callApi(route, input, options).catch((error: ApiError) => {
    // The refusal shows that what is on screen is out of date.
    if (error.code === "stale_version" || error.code === "not_found") void refreshTopics(route.topics);
    throw error;
  });
  // The form that is opened next must start from this version.
  if (route.method === "PATCH") queryClient.setQueryData<unknown>(keyOf(route, "one", { id: input.id }), output);
  if (route.topics.includes("fleet")) await refreshSession();
  const removesRecord = route.path.endsWith(route.method === "DELETE" ? "/:id" : "/:id/merge");
  void refreshTopics(route.topics, removesRecord ? input.id : undefined);
  return output;
}

/** Sends a write now, or fails at once without a network, and then refreshes the reads that it touches. */
export function useApiMutation<R extends Route>(route: R): UseMutationResult<OutputOf<R>, ApiError, InputOf<R>> {
  return useMutation({ mutationFn: (input) => write(route, input) });
}

/** The same for a route that takes files. */
export function useApiUpload<R extends Route>(
  route: R,
): UseMutationResult<OutputOf<R>, ApiError, CallOptions & { input: InputOf<R> }> {
  return useMutation({ mutationFn: ({ input, ...options }) => write(route, input, options) });
}

/** Fetches a file and opens the share sheet, or downloads it in a browser. */
export function useDownload<R extends FileRoute>(
  route: R,
): UseMutationResult<void, ApiError, { input: InputOf<R>; name: string }> {
  return useMutation({ mutationFn: ({ input, name }) => downloadFile(route, input, name) });
}
