// Checks the output of `expo export --source-maps`: its size, and that it has nothing from dev/.
import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'

const MAX_EXPORT_BYTES = 5_250_000
const OUTPUT_DIRECTORY = new URL('../dist/', import.meta.url)

const readJson = (path) => JSON.parse(readFileSync(new URL(path, OUTPUT_DIRECTORY), 'utf8'))
const getFileSize = (path) => statSync(new URL(path, OUTPUT_DIRECTORY)).size

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform]
  const paths = new Set([bundle, ...assets.map(({ path }) => path)])
  const byteCount = [...paths].reduce((total, path) => total + getFileSize(path), 0)
  const { sources } = readJson(`${bundle}.map`)
  const devSources = sources.filter((source) => source.startsWith('/mobile/dev/'))

  console.log(`${platform}: ${byteCount} bytes of bytecode and assets`)
  assert(byteCount <= MAX_EXPORT_BYTES, `platform=${platform} exceeds ${MAX_EXPORT_BYTES} bytes`)
  assert(sources.includes('/mobile/index.ts'), `platform=${platform} lacks /mobile/index.ts`)
  assert.deepEqual(devSources, [], `platform=${platform} contains ${devSources.join(', ')}`)
}
