from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("backup.urls")),
]

handler400 = "core.views.render_bad_request"
handler404 = "core.views.render_not_found"
handler500 = "core.views.render_server_error"
