import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { ImagePickerAsset } from 'expo-image-picker'

const MAX_SIDE_PIXELS = 1600
const JPEG_QUALITY = 0.75

/** Always re-encodes, because a picker may label HEIC or PNG bytes as JPEG. Returns the new URI. */
export const compressToJpeg = async ({ uri, width, height }: ImagePickerAsset): Promise<string> => {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS })
  }
  const image = await context.renderAsync()
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  image.release()
  context.release()
  return saved.uri
}
