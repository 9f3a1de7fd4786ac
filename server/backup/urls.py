from django.urls import path

from backup.views.account import AccountViewSet
from backup.views.media import MediaViewSet
from backup.views.records import BlockViewSet, ChangeViewSet

# Ids are matched as strings, so that a malformed one is a 400 that names the field.
urlpatterns = [
    path("account", AccountViewSet.as_view({"delete": "destroy"})),
    path("backup/usage", AccountViewSet.as_view({"get": "get_usage"})),
    path("backup/changes", ChangeViewSet.as_view({"get": "pull_changes", "post": "push_changes"})),
    path("backup/blocks/<str:id>", BlockViewSet.as_view({"put": "update"})),
    path(
        "backup/media/<str:id>",
        MediaViewSet.as_view({"put": "update", "head": "get_upload_status", "get": "retrieve"}),
    ),
    path("backup/media/<str:id>/thumbnail", MediaViewSet.as_view({"get": "retrieve_thumbnail"})),
]
