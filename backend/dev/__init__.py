"""The development entry point. Importing this package selects the development settings."""

import os

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
