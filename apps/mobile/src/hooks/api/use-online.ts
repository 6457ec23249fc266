import { useStore } from "zustand";
import { connection } from "@/services/api";

export const useOnline = (): boolean => useStore(connection, (state) => state.online);
