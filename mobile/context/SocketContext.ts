import { createContext } from 'react'

/** Whether change hints are arriving. Screens poll when they are not. */
export const SocketContext = createContext(false)
