import os

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import WebsocketDenier
from django.core.asgi import get_asgi_application
from django.urls import path, re_path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django_application = get_asgi_application()

# These modules import models, which requires the set-up above.
from backup.admission import AdmissionMiddleware  # noqa: E402
from backup.live import LiveConsumer  # noqa: E402

# django-stubs types a route's callback as an HTTP view, which a consumer is not.
websocket_routes = [
    path("backup/live", LiveConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]

application = ProtocolTypeRouter(
    {
        "http": AdmissionMiddleware(django_application),
        "websocket": URLRouter(websocket_routes),  # type: ignore[arg-type]
    }
)
