from config.asgi import application

__all__ = ["application"]
