import Joi from 'joi';
import { findSourceFiles, readSourceFile } from '../findSourceFiles';

const CORE_SOURCE = findSourceFiles('.swift', 'modules/labour-bridge/ios/Core')
  .map(readSourceFile)
  .join('\n');

const SCALAR_SCHEMAS: Record<string, Joi.Schema> = {
  String: Joi.string().allow(''),
  Bool: Joi.boolean(),
  EpochMs: Joi.number(),
};

function getDeclarationBody(keyword: 'struct' | 'enum', name: string): string | undefined {
  const pattern = new RegExp(`^${keyword} ${name}: [^{]*Codable[^{]*\\{([^]*?)^\\}`, 'm');
  return pattern.exec(CORE_SOURCE)?.[1];
}

export function getSwiftEnumCases(name: string): string[] | undefined {
  return getDeclarationBody('enum', name)?.replace('case', '').trim().split(', ');
}

/** The stored properties of a `Codable` struct. */
export function getSwiftProperties(name: string) {
  const body = getDeclarationBody('struct', name);
  if (body === undefined) throw new Error(`No Codable Swift type is named ${name}`);
  const matches = body.matchAll(/^ {2}(@ExplicitNull )?(?:let|var) (\w+): (\S+)$/gm);
  return [...matches].map(([, wrapper, key = '', type = '']) => ({
    key,
    type,
    isNullEncoded: wrapper !== undefined,
  }));
}

/** Accepts the JSON that has exactly the keys and types that the Swift `type` declares. */
export function getSwiftSchema(type: string): Joi.Schema {
  if (type.endsWith('?')) return getSwiftSchema(type.slice(0, -1)).allow(null);
  if (type.startsWith('[')) return Joi.array().items(getSwiftSchema(type.slice(1, -1)));
  const cases = getSwiftEnumCases(type);
  if (cases) return Joi.valid(...cases);
  return (
    SCALAR_SCHEMAS[type] ??
    Joi.object(
      Object.fromEntries(
        getSwiftProperties(type).map(({ key, type }) => [key, getSwiftSchema(type).required()]),
      ),
    )
  );
}
