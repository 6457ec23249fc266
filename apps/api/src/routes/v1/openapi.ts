import { allRoutes, API_PREFIX, refusals, takesBody, type Route } from "@waytally/shared";
import * as z from "zod";

const jsonOf = (schema: z.ZodType): object => ({
  "application/json": { schema: z.toJSONSchema(schema, { io: "input" }) },
});

const refusal = z.object({
  success: z.literal(false),
  error: z.object({
    code: z.enum(Object.keys(refusals)),
    message: z.string(),
    details: z.array(z.object({ field: z.string(), code: z.string(), message: z.string() })),
  }),
});

function operation(route: Route): object {
  const { path, summary, access, input, output, upload } = route;
  const { properties = {}, required = [] } = z.toJSONSchema(input, { io: "input" });
  const inPath = (name: string): boolean => path.split(/[/.]/).includes(`:${name}`);
  const hasBody = takesBody(route);
  const inputs = Object.entries(properties);
  const files = upload
    ? [[upload.field, { type: "array", maxItems: upload.maxFiles, items: { format: "binary" } }]]
    : [];
  const body = {
    type: "object",
    properties: Object.fromEntries([...inputs.filter(([name]) => !inPath(name)), ...files]) as object,
    required: required.filter((name) => !inPath(name)),
  };
  return {
    summary,
    description: `Access: ${access}.`,
    tags: [path.split("/")[1]],
    security: access === "public" ? [] : [{ bearer: [] }],
    parameters: inputs
      .filter(([name]) => inPath(name) || !hasBody)
      .map(([name, schema]) => ({
        name,
        in: inPath(name) ? "path" : "query",
        required: required.includes(name),
        schema,
      })),
    requestBody: hasBody
      ? { content: { [upload ? "multipart/form-data" : "application/json"]: { schema: body } } }
      : undefined,
    responses: {
      "2XX":
        output === "file"
          ? { description: "The file" }
          : { description: "Done", content: jsonOf(z.object({ success: z.literal(true), data: output })) },
      default: { $ref: "#/components/responses/refusal" },
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, object> = {};
  for (const route of allRoutes) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Waytally", version: "1" },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
      responses: { refusal: { description: "Refused", content: jsonOf(refusal) } },
    },
  };
}
