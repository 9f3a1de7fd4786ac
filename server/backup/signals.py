from django.db.models.signals import post_save
from django.dispatch import receiver

from accounts.models import User
from backup.models import Notebook


@receiver(post_save, sender=User)
def create_notebook(instance: User, created: bool, **kwargs: object) -> None:
    if created:
        Notebook.objects.create(user=instance)
