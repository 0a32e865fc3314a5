import { Image, type ImageSource } from 'expo-image'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import Icon from '@/components/base/Icon'
import { colors, sizes } from '@/config/theme'

interface VehicleImageProps {
  url: string | null
  /** Shown until `url` has loaded. */
  placeholderUrl?: string
  style?: StyleProp<ViewStyle>
}

/** The cache key leaves out the signature, so a re-signed URL is not downloaded again. */
const toImageSource = (url: string): ImageSource => ({ uri: url, cacheKey: url.split('?')[0] })

const VehicleImage = ({ url, placeholderUrl, style }: VehicleImageProps) => {
  const source = url ? toImageSource(url) : null
  return (
    <View style={[styles.frame, style]}>
      <Icon name="directions-car" size="large" color={colors.inputBorder} />
      {source && (
        <Image
          source={source}
          placeholder={placeholderUrl ? toImageSource(placeholderUrl) : null}
          placeholderContentFit="cover"
          recyclingKey={source.cacheKey}
          cachePolicy="memory-disk"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: sizes.photoAspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.placeholderFill,
  },
})

export default VehicleImage
