import AsyncStorage from "@react-native-async-storage/async-storage";
import { routes, type Me } from "@waytally/shared";
import * as z from "zod";

const KEY = "waytally.me";

/** Enough of a token to tell it from another, and far too little to use. */
const markOf = (token: string): string => token.slice(-6);

export function storeMe(token: string, me: Me): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify({ mark: markOf(token), me }));
}

/** Throws unless what is stored came with this token, since it decides whose outbox the token will send. */
export async function storedMe(token: string): Promise<Me> {
  const stored = z.object({ mark: z.literal(markOf(token)), me: routes.me.get.output });
  return stored.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? "null")).me;
}

export const forgetMe = (): Promise<void> => AsyncStorage.removeItem(KEY);
