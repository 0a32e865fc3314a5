const { name, slug, version, scheme, orientation } = require('../app.config')

module.exports = { name, slug, version, scheme, orientation, platforms: ['android', 'ios', 'web'] }
