from channels.routing import URLRouter
from django.urls import path

from apps.realtime.consumers import EventConsumer

websocket_application = URLRouter(
    [path("ws/events", EventConsumer.as_asgi())]  # type: ignore[arg-type, list-item]
)
