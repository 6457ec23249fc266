const { expo } = require("../app.json");

// What Expo Go and a browser use of the real app's config. The rest of it is for native builds.
const { name, slug, version, scheme, userInterfaceStyle, icon, web } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  icon: `.${icon}`,
  web: { ...web, favicon: `.${web.favicon}` },
};
