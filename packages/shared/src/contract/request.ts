import { API_PREFIX, type Route } from "./route";

export const takesBody = ({ method }: Route): boolean => method !== "GET" && method !== "DELETE";

/** Splits a route's flat input into its path from the server's root, and the query or body that is left. */
export function requestOf(route: Route, input: object): { path: string; query: object; body?: object } {
  const rest = new Map(Object.entries(input).filter(([, value]) => value !== undefined));
  const filled = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest.get(name));
    rest.delete(name);
    return encodeURIComponent(value);
  });
  const [path, fields] = [API_PREFIX + filled, Object.fromEntries(rest)];
  return takesBody(route) ? { path, query: {}, body: fields } : { path, query: fields };
}
