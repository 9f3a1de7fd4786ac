from rest_framework.routers import SimpleRouter

from accounts.views import SessionViewSet, SignInViewSet

router = SimpleRouter(trailing_slash=False)
router.register("auth", SignInViewSet, basename="sign-in")
router.register("auth", SessionViewSet, basename="session")

urlpatterns = router.urls
