import { writeFileSync } from 'node:fs'
import generateTypes, { astToString } from 'openapi-typescript'
import ts from 'typescript'

const SCHEMA_URL = new URL('../../backend/openapi.yaml', import.meta.url)
const OUTPUT_URL = new URL('../types/api.generated.ts', import.meta.url)
const HEADER = '// Generated from backend/openapi.yaml by `npm run generate:api`. Do not edit.\n\n'

const nodes = await generateTypes(SCHEMA_URL, {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
  transform: (schema) =>
    schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
})
writeFileSync(OUTPUT_URL, HEADER + astToString(nodes))
