/** Pieces for describing routes. What users type is described in the rules package. */
import { list, nullable, object, uuid } from "@living-alone/rules/fields";

export const text = { type: "string" };
export const integer = { type: "integer" };
export const time = { type: "string", description: "ISO 8601" };
export const maybeText = nullable(text);
export const maybeTime = nullable(time);

export const listOf = (properties) => list(object(properties));
export const idParams = object({ id: uuid }, ["id"]);
export const digits = { type: "string", pattern: "^\\d{1,9}$" };
export const noContent = { 204: { type: "null" } };

export const pageSize = (limit, most) => Math.max(1, Math.min(Number(limit ?? most), most));
