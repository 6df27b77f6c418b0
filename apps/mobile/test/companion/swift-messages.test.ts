import { readFileSync } from 'node:fs';
import { watchMessageSchema, watchSnapshotSchema } from '@tracker/core';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { findSyntaxErrorLines, parseSwift } from '../../../../scripts/native/parse-swift';

const MESSAGES_SOURCE = readFileSync(new URL('../../targets/watch/Messages.swift', import.meta.url), 'utf8');

/** A type in terms that both languages share. */
type Shape =
  string | { optional: Shape } | { array: Shape } | { cases: string[] } | { fields: Record<string, Shape> };

function getSwiftShape(type: string, source = MESSAGES_SOURCE): Shape {
  if (type.endsWith('?')) return { optional: getSwiftShape(type.slice(0, -1), source) };
  if (type.startsWith('[')) return { array: getSwiftShape(type.slice(1, -1), source) };
  const declaration = parseSwift(source)
    .children()
    .find((node) => node.field('name')?.text() === type);
  if (!declaration) return type;

  const caseNodes = declaration.findAll({
    rule: { kind: 'simple_identifier', inside: { kind: 'enum_entry' } },
  });
  if (caseNodes.length > 0) return { cases: caseNodes.map((node) => node.text()).sort() };

  const fields = declaration.findAll({ rule: { kind: 'property_declaration' } }).map((property) => {
    const annotation = property.find({ rule: { kind: 'type_annotation' } })!.text();
    return [property.field('name')!.text(), getSwiftShape(annotation.replace(/^:\s*/, ''), source)];
  });
  return { fields: Object.fromEntries(fields) };
}

/** Swift has one struct for all variants, in which a field is optional unless every variant has it. */
function mergeVariants(variants: z.ZodObject[]) {
  const fields = variants
    .flatMap(({ shape }) => Object.entries(shape))
    .map(([name, schema]) => {
      const isShared = variants.every(({ shape }) => name in shape);
      return [name, isShared || schema instanceof z.ZodOptional ? schema : schema.optional()];
    });
  const type = z.enum(variants.flatMap(({ shape }) => shape.type.options));
  return z.object({ ...Object.fromEntries(fields), type });
}

function getZodShape(schema: z.core.$ZodType): Shape {
  if (schema instanceof z.ZodOptional) return { optional: getZodShape(schema.unwrap()) };
  if (schema instanceof z.ZodArray) return { array: getZodShape(schema.element) };
  if (schema instanceof z.ZodEnum) return { cases: schema.options.map(String).sort() };
  if (schema instanceof z.ZodUnion) return getZodShape(mergeVariants(schema.options as z.ZodObject[]));
  if (schema instanceof z.ZodNumber) return schema.format === 'safeint' ? 'Int' : 'Double';
  if (schema instanceof z.ZodString) return 'String';
  if (schema instanceof z.ZodBoolean) return 'Bool';
  const fields = Object.entries((schema as z.ZodObject).shape).map(([name, field]) => [
    name,
    getZodShape(field),
  ]);
  return { fields: Object.fromEntries(fields) };
}

describe('Messages.swift', () => {
  it('has the fields of the snapshot schema', () => {
    expect(getSwiftShape('Snapshot')).toEqual(getZodShape(watchSnapshotSchema));
  });

  it('has the fields of the message schema', () => {
    expect(getSwiftShape('WatchMessage')).toEqual(getZodShape(watchMessageSchema));
  });

  it.each([
    ['a renamed field', 'let restSec: Double', 'let restSeconds: Double'],
    ['a changed type', 'let endsAt: Double', 'let endsAt: Int'],
    ['a field that is no longer optional', 'let notice: String?', 'let notice: String'],
    ['a missing enum case', 'case kg, lb', 'case kg'],
  ])('differs from the schema after %s', (_, original, replacement) => {
    const shape = getSwiftShape('Snapshot', MESSAGES_SOURCE.replace(original, replacement));
    expect(shape).not.toEqual(getZodShape(watchSnapshotSchema));
  });
});

describe('findSyntaxErrorLines', () => {
  it.each(['struct A {\n  let = 1\n}', 'struct A {\n  let a = f(1\n}'])(
    'reports the error in %j',
    (source) => {
      expect(findSyntaxErrorLines(parseSwift(source))).not.toEqual([]);
    },
  );
});
