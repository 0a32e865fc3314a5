import MaterialIcons from '@expo/vector-icons/MaterialIcons'

import { colors, iconSizes } from '@/config/theme'

export type IconName = keyof typeof MaterialIcons.glyphMap

interface IconProps {
  name: IconName
  size?: keyof typeof iconSizes
  color?: string
}

/** Decorative. The control or text beside it carries the label. */
const Icon = ({ name, size = 'medium', color = colors.secondaryText }: IconProps) => (
  <MaterialIcons aria-hidden name={name} size={iconSizes[size]} color={color} />
)

export default Icon
