const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

// Without `watchFolders`, Metro ignores edits outside this directory.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
}
