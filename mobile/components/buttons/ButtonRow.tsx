import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Row from '@/components/base/Row'

interface ButtonRowProps {
  children: ReactNode
}

/** Buttons share one line, or take one each when their labels are long. */
const ButtonRow = ({ children }: ButtonRowProps) => (
  <Row canWrap>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </Row>
)

const styles = StyleSheet.create({ cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' } })

export default ButtonRow
