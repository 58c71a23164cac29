import type { FastifySerializerCompiler } from 'fastify';
import * as z from 'zod';

const SAME_BOTH_WAYS = ['string', 'number', 'boolean', 'enum', 'literal'];

/** A schema whose `parse` does what this one's `encode` does. */
function reversed(schema: z.core.$ZodType): z.core.$ZodType {
  if (SAME_BOTH_WAYS.includes(schema._zod.def.type)) return schema;
  if (schema instanceof z.ZodCodec) return z.invertCodec(schema);
  if (schema instanceof z.ZodNullable) return z.nullable(reversed(schema.unwrap()));
  if (schema instanceof z.ZodOptional) return z.optional(reversed(schema.unwrap()));
  if (schema instanceof z.ZodArray) {
    return schema.clone({ ...schema.def, element: reversed(schema.element) });
  }
  if (schema instanceof z.ZodUnion) {
    return schema.clone({ ...schema.def, options: schema.options.map(reversed) });
  }
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.core.$ZodType>(schema.shape);
    const shape = Object.fromEntries(fields.map(([name, field]) => [name, reversed(field)]));
    return schema.clone({ ...schema.def, shape });
  }
  throw new Error(`Teach the serializer to reverse a ${schema._zod.def.type} schema`);
}

/**
 * Checks an answer against its contract, drops what the contract does not name, and turns paise
 * into rupees. That is `schema.encode`, but zod can compile only the other direction.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const encoder = z.compile(reversed(schema));
  return (answer) => JSON.stringify(z.parse(encoder, answer));
};
