import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import type { SharedFile } from '@/types/deviceServices'

const getShareDirectory = (): Directory => new Directory(Paths.cache, 'shared')

export const deleteSharedFiles = (): void => {
  const directory = getShareDirectory()
  if (directory.exists) {
    directory.delete()
  }
}

/** The file outlives the sheet, because the receiving app may read it later. */
export const shareFile = async ({ name, mimeType, content }: SharedFile): Promise<void> => {
  const file = new File(getShareDirectory(), name)
  file.create({ intermediates: true, overwrite: true })
  file.write(new Uint8Array(content))
  await shareAsync(file.uri, { mimeType })
}
