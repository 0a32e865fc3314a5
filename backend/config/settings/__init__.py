"""Production settings, read from the environment. `docs/configuration.md` lists the variables."""

from config.settings.api import *  # noqa: F403
from config.settings.base import *  # noqa: F403
from config.settings.gateways import *  # noqa: F403
from config.settings.jobs import *  # noqa: F403
from config.settings.product import *  # noqa: F403
